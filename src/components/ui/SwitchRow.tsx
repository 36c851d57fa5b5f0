import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, isDisabled = false, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={colors.white}
          trackColor={{ false: colors.textTertiary, true: colors.brand }}
        />
      }
    />
  );
}
