import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'brand' : 'textTertiary'}
        />
      }
    />
  );
}
