import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_REGULAR_FONT_SCALE = 1.2;
/** Any text may grow to this size, which keeps a heading above body text at MAX_FONT_SCALE. */
const SCALED_HEADING_FONT_SIZE = 34;
/** The multiplier that the largest headings reach. */
const LARGE_HEADING_FONT_SCALE = 1.4;
/** The window width that two columns need at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 240;

/** The system's text size. Provide 1 around a picture that is built from Text and Icon. */
export const FontScaleContext = createContext(1);

/** Returns the multiplier of body text. */
export function useFontScale(): number {
  return Math.min(use(FontScaleContext), MAX_FONT_SCALE);
}

/** Returns the multiplier of text of `fontSize`. Headings scale less, as the system's own do. */
export function useFontScaleForSize(fontSize: number): number {
  const maxScale = Math.max(LARGE_HEADING_FONT_SCALE, SCALED_HEADING_FONT_SIZE / fontSize);
  return Math.min(useFontScale(), maxScale);
}

/** Returns the multiplier of icons, which grow half as fast as body text and never shrink. */
export function useIconScale(): number {
  return Math.max(1, (1 + useFontScale()) / 2);
}

/** Reports whether the text size needs side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}

/** Reports whether a line holds so few characters that it has no width for a second column. */
export function useIsSingleColumn(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}
