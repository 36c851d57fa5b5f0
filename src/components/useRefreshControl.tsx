import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme';

/** Returns a `refreshControl` that spins only for a pull, never for a background refetch. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined, topOffset = 0) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topOffset}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
