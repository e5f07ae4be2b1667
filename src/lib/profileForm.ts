import { z } from 'zod';

import type { CompositionId, FontId, Limits, MoodId, StyleProfileInput } from '@/api/types';

import { parseHexColor } from './color';
import { createRequiredTextSchema } from './text';

export interface ProfileFormValues extends StyleProfileInput {
  /** A hex code that is typed but not yet added to `colors`. */
  hexDraft: string;
}

type ColorAddition = { colors: string[]; error?: undefined } | { error: string };

/** Adds the color in `text` to `colors`, or returns the reason that it cannot be added. */
export function addColor(colors: string[], text: string, maxCount: number): ColorAddition {
  const color = parseHexColor(text);
  if (!color) return { error: 'Use six digits or letters A–F, like FF8800.' };
  if (colors.includes(color)) return { colors };
  if (colors.length >= maxCount) {
    return { error: `A profile holds ${maxCount} colors. Remove one first.` };
  }
  return { colors: [...colors, color] };
}

/** Removes `fontId` if it is chosen. Otherwise adds it, in place of the last font when full. */
export function toggleFont(fonts: FontId[], fontId: FontId, maxCount: number): FontId[] {
  return fonts.includes(fontId)
    ? fonts.filter((id) => id !== fontId)
    : [...fonts.slice(0, maxCount - 1), fontId];
}

export function createProfileSchema(
  limits: Limits,
): z.ZodType<StyleProfileInput, ProfileFormValues> {
  return z
    .object({
      name: createRequiredTextSchema({
        maxLength: limits.nameLength,
        blankMessage: 'Give this profile a name.',
      }),
      colors: z.array(z.string()),
      hexDraft: z.string(),
      fonts: z.array(z.custom<FontId>()),
      mood: z.custom<MoodId>(),
      composition: z.custom<CompositionId>(),
    })
    .transform(({ hexDraft, ...profile }, context) => {
      if (hexDraft.trim() === '') return profile;
      const addition = addColor(profile.colors, hexDraft, limits.profileColors);
      if (addition.error === undefined) return { ...profile, colors: addition.colors };
      context.addIssue({ code: 'custom', path: ['hexDraft'], message: addition.error });
      return z.NEVER;
    });
}
