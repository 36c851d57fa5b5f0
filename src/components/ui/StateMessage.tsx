import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { CloverMark } from './CloverMark';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName | 'clover';
  title: string;
  message: string;
  /** `onGradient` also makes the text light. */
  tone?: Tone;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

/** An empty, error or blocked state: an icon, a sentence and the next action. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'brand',
  children,
}: StateMessageProps) {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  const isOnGradient = tone === 'onGradient';
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        {icon === 'clover' ? (
          <CloverMark size={56} color={text} />
        ) : (
          <Icon name={icon} size={48} color={text} />
        )}
      </View>
      <Text
        role="heading"
        variant="title"
        align="center"
        color={isOnGradient ? 'onGradient' : 'textPrimary'}
      >
        {title}
      </Text>
      <Text
        align="center"
        color={isOnGradient ? 'onGradientSecondary' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  circle: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
  },
  message: { alignSelf: 'center', maxWidth: 310 },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
