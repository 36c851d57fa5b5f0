import { View } from 'react-native';

import { CloverMark } from '../../components/ui';
import { createStyles, radii } from '../../theme';

/** It has no shadow, because Android draws a marker as a bitmap that ends at the view's bounds. */
export function ClubPin({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.pin, isSelected && styles.selected]}>
      <CloverMark size={isSelected ? 24 : 16} color={isSelected ? 'appIconBackground' : 'white'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.brandFill,
  },
  selected: { width: 44, height: 44, borderWidth: 3, backgroundColor: colors.highlight },
}));
