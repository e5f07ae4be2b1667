import { colors, type ColorName } from './tokens';

/** Returns the WCAG relative luminance of a #RRGGBB color. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each<[ColorName, ColorName]>([
  ['textSecondary', 'background'],
  ['textSecondary', 'track'],
  ['textSecondary', 'suggestionSurface'],
  ['accent', 'background'],
  ['accent', 'accentSubtle'],
  ['accent', 'warningSubtle'],
  ['success', 'background'],
  ['success', 'successSubtle'],
  ['warning', 'background'],
  ['textInverse', 'accent'],
  ['inverseTextSecondary', 'inverseSurface'],
])('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
  const luminances = [foreground, background].map((name) => calculateLuminance(colors[name]));

  const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
