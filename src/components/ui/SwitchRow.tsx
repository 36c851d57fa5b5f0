import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control. A native switch is under 48 pt high, and ignores `aria-label`. */
export function SwitchRow({ value, isDisabled = false, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={isDisabled}
            thumbColor={colors.white}
            trackColor={{ false: colors.textTertiary, true: colors.brand }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
