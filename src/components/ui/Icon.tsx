import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, type ColorName } from '@/theme';

import { useIconScale } from './fontScale';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** When false, `size` does not follow the system's text size. */
  allowFontScaling?: boolean;
}

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  allowFontScaling = true,
}: IconProps): ReactElement {
  const iconScale = useIconScale();
  const scaledSize = allowFontScaling ? size * iconScale : size;
  return <Ionicons name={name} size={scaledSize} color={colors[color]} aria-hidden />;
}
