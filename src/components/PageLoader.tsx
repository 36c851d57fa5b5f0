import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PaginationState } from '../lib/queries/queryState';
import { spacing, useTheme } from '../theme';
import { Button, Text } from './ui';

/** For a list's `onEndReached`. After a failure, only the Retry of `PageLoader` loads the page. */
export function loadNextPage(pagination: PaginationState): void {
  const { hasNextPage, isFetching, isFetchNextPageError } = pagination;
  if (hasNextPage && !isFetching && !isFetchNextPageError) void pagination.fetchNextPage();
}

/** The end of a list that has more pages: a spinner, or a button for when scrolling loaded none. */
export function PageLoader({ pagination }: { pagination: PaginationState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!pagination.hasNextPage) return null;

  if (pagination.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  return (
    <View style={styles.footer}>
      {pagination.isFetchNextPageError && (
        <Text variant="caption" color="textTertiary" align="center">
          {t('common.loadMoreFailed')}
        </Text>
      )}
      <Button
        label={t(pagination.isFetchNextPageError ? 'common.retry' : 'common.showMore')}
        variant="text"
        onPress={() => pagination.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
  spinner: { height: 60 },
});
