import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CloverMark } from './CloverMark';

interface Props {
  size: number;
  position: Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>;
}

/** The faint clover on a gradient. */
export function Watermark({ size, position }: Props) {
  return (
    <View style={[styles.watermark, position]}>
      <CloverMark size={size} color="watermark" />
    </View>
  );
}

const styles = StyleSheet.create({
  watermark: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '16deg' }] },
});
