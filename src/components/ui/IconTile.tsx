import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 36 }: Props) {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
