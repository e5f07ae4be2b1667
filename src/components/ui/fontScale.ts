import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** The limit for large headings, and for text that does not scroll and so crowds the content. */
export const REDUCED_FONT_SCALE = 1.4;
/** A heading may grow to this size, which keeps it above body text at MAX_FONT_SCALE. */
const SCALED_HEADING_FONT_SIZE = 34;
/** The window width that the longest screen title needs at the default text size. */
const MIN_TITLE_WINDOW_WIDTH = 300;

/** The largest multiplier that the system's text size applies to the Text inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the largest multiplier for `fontSize`. Headings scale less, as the system's own do. */
export function useMaxFontScale(fontSize: number): number {
  const maxScaleForSize = Math.max(REDUCED_FONT_SCALE, SCALED_HEADING_FONT_SIZE / fontSize);
  return Math.min(use(MaxFontScaleContext), maxScaleForSize);
}

/** Returns the largest multiplier at which a screen's title still fits the window on one line. */
export function useMaxTitleFontScale(): number {
  return Math.min(
    REDUCED_FONT_SCALE,
    Math.max(1, useWindowDimensions().width / MIN_TITLE_WINDOW_WIDTH),
  );
}
