import type { ViewStyle } from 'react-native';

import { colors } from './tokens';

/** Thickens a selected option's border without moving its content. */
export const selectedBorder = {
  borderColor: colors.accent,
  outlineStyle: 'solid',
  outlineWidth: 1,
  outlineColor: colors.accent,
} as const satisfies ViewStyle;
