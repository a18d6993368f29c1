import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors } from '@/constants/theme';

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
