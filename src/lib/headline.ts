import { z } from 'zod';

import { describeError } from '@/api/errors';
import type { HeadlinePosition, Limits, Thumbnail, VersionRequest } from '@/api/types';

import { createRequiredTextSchema, normalizeMultilineText } from './text';

export const HEADLINE_POSITIONS: HeadlinePosition[] = ['left', 'right', 'top', 'bottom'];

export type PositionChoice = HeadlinePosition | 'none';

export interface HeadlineValues {
  text: string;
  position: PositionChoice;
}

/** Validates the text only when it is going to be drawn. */
export function createHeadlineSchema(limits: Limits): z.ZodType<HeadlineValues, HeadlineValues> {
  return z.discriminatedUnion('position', [
    z.object({ position: z.literal('none'), text: z.string() }),
    z.object({
      position: z.enum(HEADLINE_POSITIONS),
      text: createRequiredTextSchema({
        maxLength: limits.headlineLength,
        keepsLineBreaks: true,
        blankMessage: 'Type a headline, or choose None below.',
      }),
    }),
  ]);
}

/** Starts from the drawn headline, or from the title if the image has none. */
export function getInitialHeadline(thumbnail: Thumbnail): HeadlineValues {
  const { headline, title = '', headlinePosition = 'left' } = thumbnail;
  return { text: headline || title, position: headlinePosition };
}

export function buildVersionRequest({ text, position }: HeadlineValues): VersionRequest {
  return position === 'none'
    ? { headline: '' }
    : { headline: normalizeMultilineText(text), headlinePosition: position };
}

/** Reports whether `values` would give an image that differs from `thumbnail`. */
export function isHeadlineChanged(thumbnail: Thumbnail, values: HeadlineValues): boolean {
  const { headline, headlinePosition } = buildVersionRequest(values);
  const isMoved = headline !== '' && headlinePosition !== thumbnail.headlinePosition;
  return headline !== thumbnail.headline || isMoved;
}

/** Returns the text that the user sees when a new version of a thumbnail cannot be created. */
export function describeVersionError(error: unknown): string {
  const { code, title, message } = describeError(error);
  return code === 'conflict'
    ? 'This picture has used all of its free edits. Regenerate it to start afresh.'
    : `${title}. ${message}`;
}
