import { palette } from './palette';

export const colors = {
  background: palette.sand100,
  backgroundDot: palette.sand300,
  surface: palette.sand50,
  track: palette.sand200,
  border: palette.sand400,
  controlBorder: palette.sand500,
  neutralFill: palette.sand600,
  text: palette.sand900,
  textSecondary: palette.sand700,
  textInverse: palette.sand50,
  accent: palette.red600,
  accentSubtle: palette.red100,
  success: palette.green600,
  successSubtle: palette.green100,
  warning: palette.yellow700,
  warningSubtle: palette.yellow100,
  highlight: palette.yellow400,
  suggestionSurface: palette.yellow200,
  frameDecoration: palette.mintTranslucent,
  scrim: palette.blackTranslucent,
  viewerBackground: palette.sand950,
  inverseSurface: palette.sand900,
  inverseTrack: palette.sand800,
  inverseTextSecondary: palette.sand400,
  inverseSuccess: palette.green300,
  inverseWarning: palette.yellow400,
  inverseAccent: palette.red300,
  feedBackground: palette.gray950,
  feedSurface: palette.gray800,
  feedText: palette.gray50,
  feedTextSecondary: palette.gray400,
  imageScrim: palette.blackOverlay,
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
} as const;

export const radii = {
  image: 5,
  frame: 9,
  control: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
} as const;

/** Values for the `boxShadow` style property. */
export const shadows = {
  card: `0 1px 4px ${palette.brownShadow}`,
  raised: `0 1px 2px ${palette.brownShadow}, 0 6px 16px ${palette.brownShadow}`,
} as const;
