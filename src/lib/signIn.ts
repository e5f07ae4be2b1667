import { z } from 'zod';

export const CODE_LENGTH = 6;

const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const COMPLETE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** Catches typing mistakes only; the server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .transform((text) => text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase())
  .pipe(
    z
      .string()
      .min(1, 'Enter your email address.')
      .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, INVALID_EMAIL_MESSAGE),
  );

/** Unicode encodes each script's digits as a run from 0 to 9, so the offset in the run is the value. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
}

/**
 * Returns the digits of the code field's new `text`. A complete code that was pasted, alone or
 * within a sentence, replaces `previousCode`.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const normalizedText = text.replace(/\p{Nd}/gu, convertToAsciiDigit);
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const match = COMPLETE_CODE.exec(insertedText);
  return match ? `${match[1]}${match[2]}` : normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
