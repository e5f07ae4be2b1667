import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

const MAX_FONT_SCALE = 2;
const MAX_REDUCED_FONT_SCALE = 1.4;
/** A heading may grow to this size, which keeps it above body text at MAX_FONT_SCALE. */
const SCALED_HEADING_FONT_SIZE = 34;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the scaling of text that does not scroll, so that it leaves room for the content. */
export function ReducedFontScale({ children }: PropsWithChildren): ReactElement {
  return <MaxFontScaleContext value={MAX_REDUCED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns the largest multiplier for `fontSize`. Headings scale less, as the system's own do. */
export function useMaxFontScale(fontSize: number): number {
  const maxScaleForSize = Math.max(MAX_REDUCED_FONT_SCALE, SCALED_HEADING_FONT_SIZE / fontSize);
  return Math.min(use(MaxFontScaleContext), maxScaleForSize);
}
