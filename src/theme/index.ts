export { fontAssets, fontFamilies } from './fonts';
export { colors, radii, shadows, sizes, spacing, type ColorName } from './tokens';
export { textStyles, type TextVariant } from './typography';
