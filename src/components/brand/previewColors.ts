import { calculateContrast, selectContrastingColor } from '@/lib/color';
import { colors as themeColors } from '@/theme';
import { brandSwatches } from '@/theme/brand';

const MIN_TEXT_CONTRAST = 4.5;

export interface PreviewColors {
  background: string;
  pattern: string;
  subject: string;
  firstLine: string;
  lastLine: string;
}

/** Returns black or white, whichever is more readable on `background`. */
export function selectNeutralColor(background: string): string {
  return selectContrastingColor(background, brandSwatches.White, brandSwatches.Black);
}

/** Assigns a profile's colors to the parts of its preview, keeping the headline readable. */
export function selectPreviewColors(profileColors: string[]): PreviewColors {
  const [background = themeColors.inverseTrack, ...others] = profileColors;
  const neutral = selectNeutralColor(background);
  const readable = others.filter(
    (color) => calculateContrast(background, color) >= MIN_TEXT_CONTRAST,
  );
  return {
    background,
    pattern: others[0] ?? themeColors.neutralFill,
    subject: others[1] ?? others[0] ?? neutral,
    firstLine: readable[1] ?? neutral,
    lastLine: readable[0] ?? neutral,
  };
}
