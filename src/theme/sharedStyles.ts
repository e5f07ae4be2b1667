import type { ViewStyle } from 'react-native';

import { colors, radii, shadows } from './tokens';

/** Thickens a selected option's or focused field's border without moving its content. */
export const selectedBorder = {
  borderColor: colors.accent,
  outlineStyle: 'solid',
  outlineWidth: 1,
  outlineColor: colors.accent,
} as const satisfies ViewStyle;

/** The card around an image. */
export const imageCard = {
  borderRadius: radii.frame,
  backgroundColor: colors.surface,
  boxShadow: shadows.card,
} as const satisfies ViewStyle;

/** The area of an `imageCard` that clips the image, and shows while it loads. */
export const imageArea = {
  width: '100%',
  borderRadius: radii.image,
  overflow: 'hidden',
  backgroundColor: colors.track,
} as const satisfies ViewStyle;

/** An area that has no content yet. */
export const placeholderArea = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.image,
  borderWidth: 2,
  borderStyle: 'dashed',
  borderColor: colors.border,
  backgroundColor: colors.surface,
} as const satisfies ViewStyle;
