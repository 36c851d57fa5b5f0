import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

type ControlProps = Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'accessibilityHint' | 'disabled'
>;

export interface ListRowProps extends ControlProps {
  title: string;
  subtitle?: string;
  /** Left out when the text is large, which needs the width. */
  icon?: IconName;
  iconTone?: Tone;
  /** Shown in place of the `icon` tile. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  iconTone = isDestructive ? 'error' : 'brand',
  onPress,
  ...controlProps
}: ListRowProps) {
  const hasIcon = !useIsTextLarge() && icon !== undefined;
  const content = (
    <>
      {leading ?? (hasIcon && <IconTile icon={icon} tone={iconTone} />)}
      <View style={styles.text}>
        <Text weight="semibold" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...controlProps} pressedScale={0.98} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
