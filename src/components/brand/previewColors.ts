import { calculateContrast, calculateLuminance } from '@/lib/color';
import { colors as themeColors } from '@/theme';
import { brandSwatches } from '@/theme/brand';

const { Black, White, Yellow } = brandSwatches;
const MIN_LIGHT_LUMINANCE = 0.19;
const MIN_TEXT_CONTRAST = 4.5;

export interface PreviewColors {
  background: string;
  pattern: string;
  subject: string;
  firstLine: string;
  lastLine: string;
}

export function isLightColor(color: string): boolean {
  return calculateLuminance(color) >= MIN_LIGHT_LUMINANCE;
}

/** Returns the colors of the headline's first and last lines, as the server's renderer picks them. */
function selectLineColors(colors: string[]): [string, string] {
  const [firstLight, secondLight] = colors.filter(isLightColor);
  if (firstLight) return secondLight ? [firstLight, secondLight] : [White, firstLight];
  const [first, second] = colors;
  return first ? [first, second ?? first] : [White, Yellow];
}

/** Assigns a profile's colors to the parts of its preview, keeping the headline readable. */
export function selectPreviewColors(colors: string[]): PreviewColors {
  const [firstLine, lastLine] = selectLineColors(colors);
  const background =
    colors.find((color) =>
      [firstLine, lastLine].every((line) => calculateContrast(color, line) >= MIN_TEXT_CONTRAST),
    ) ?? (isLightColor(firstLine) ? Black : White);
  const [pattern = themeColors.neutralFill, subject = lastLine] = colors.filter(
    (color) => color !== background,
  );
  return { background, pattern, subject, firstLine, lastLine };
}
