import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { useTheme, type ColorName } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textTertiary' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
