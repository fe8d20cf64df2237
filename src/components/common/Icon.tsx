import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette.text} aria-hidden />;
}
