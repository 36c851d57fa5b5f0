import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="footnote" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
