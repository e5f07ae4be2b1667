import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

const { heading, regular, semiBold, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: heading, fontSize: 38, lineHeight: 50 },
  title: { fontFamily: heading, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: heading, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: heading, fontSize: 19, lineHeight: 26 },
  frameCaption: { fontFamily: heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  score: { fontFamily: bold, fontSize: 38, lineHeight: 48 },
  scoreSmall: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
