import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';
import { colors, type ColorName } from '../../styles/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = 'ink' }: Props) {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden selectable={false} />;
}
