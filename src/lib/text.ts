import { z } from 'zod';

// These rules mirror the server's `text` package, so that a counter and the API agree on a length.
const WHITESPACE_RUN = /\p{White_Space}+/gu;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/u;
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cf}]/u;
const CONTROL_CHARACTER = /(?!\n)\p{Cc}/u;

/** Reports whether `text` has only whitespace and zero-width characters. */
export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

/** Returns `text` in NFC, trimmed, with each whitespace run as one space; '' when it is blank. */
export function normalizeText(text: string): string {
  return isBlankText(text) ? '' : text.normalize('NFC').replace(WHITESPACE_RUN, ' ').trim();
}

/** Normalizes each line of `text` and drops the blank ones. */
export function normalizeMultilineText(text: string): string {
  return text.split(LINE_BREAK).map(normalizeText).filter(Boolean).join('\n');
}

/** Counts the code points of `text` after normalization. A line break counts as one. */
export function countCharacters(text: string): number {
  return [...normalizeMultilineText(text)].length;
}

/** Returns the message for `text` that is longer than `maxLength`, so a field can show it at once. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer.` : undefined;
}

type TextSchema = z.ZodType<string, string>;

interface TextSchemaOptions {
  maxLength: number;
  keepsLineBreaks?: boolean;
}

/** Creates a schema that outputs normalized text of at most `maxLength` code points. */
export function createOptionalTextSchema({
  maxLength,
  keepsLineBreaks = false,
}: TextSchemaOptions): TextSchema {
  return z
    .string()
    .overwrite(keepsLineBreaks ? normalizeMultilineText : normalizeText)
    .superRefine((text, context) => {
      const message = getLengthError(text, maxLength);
      if (message) {
        context.addIssue(message);
      }
    })
    .refine(
      (text) => !CONTROL_CHARACTER.test(text),
      'This has a hidden character. Type it again instead of pasting.',
    );
}

/** Creates a text schema that also rejects blank text, with `blankMessage`. */
export function createRequiredTextSchema({
  blankMessage,
  ...options
}: TextSchemaOptions & { blankMessage: string }): TextSchema {
  return createOptionalTextSchema(options).refine((text) => text !== '', blankMessage);
}
