const HEX_COLOR = /^#?([0-9a-f]{6})$/i;

/** Returns `text` as #RRGGBB in upper case, or null if it is not a six-digit hex color. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_COLOR.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

function readLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the WCAG relative luminance of a #RRGGBB color, from 0 to 1. */
function calculateLuminance(color: string): number {
  return (
    0.2126 * readLinearChannel(color, 1) +
    0.7152 * readLinearChannel(color, 3) +
    0.0722 * readLinearChannel(color, 5)
  );
}

/** Returns the WCAG contrast ratio of two #RRGGBB colors, from 1 to 21. */
export function calculateContrast(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
