export { fontAssets, fontFamilies } from './fonts';
export { imageArea, imageCard, placeholderArea, selectedBorder } from './sharedStyles';
export { colors, radii, shadows, sizes, spacing, type ColorName } from './tokens';
export { textStyles, type TextVariant } from './typography';
