import { z } from 'zod';

import type { Element, ElementKind, Limits } from '@/api/types';

import { createRequiredTextSchema } from './text';

export type ElementFormValues = Pick<Element, 'name' | 'kind' | 'defaultOn'>;

export const ELEMENT_KINDS: Record<ElementKind, { name: string; description: string }> = {
  logo: { name: 'Logo', description: 'Placed exactly as it is, clear of the headline.' },
  overlay: { name: 'Overlay', description: 'Laid over the picture exactly as it is.' },
  motif: { name: 'Motif', description: 'The AI redraws it as part of the scene.' },
};

export function createElementSchema(
  limits: Limits,
): z.ZodType<ElementFormValues, ElementFormValues> {
  return z.object({
    name: createRequiredTextSchema({
      maxLength: limits.nameLength,
      blankMessage: 'Give this element a name.',
    }),
    kind: z.custom<ElementKind>(),
    defaultOn: z.boolean(),
  });
}

/** Returns why `elementId` cannot be default-on, or undefined if it can. */
export function describeDefaultLimit(
  elements: Element[],
  limits: Limits,
  elementId?: string,
): string | undefined {
  const otherCount = elements.filter(({ id, defaultOn }) => defaultOn && id !== elementId).length;
  return otherCount >= limits.elementsPerGeneration
    ? `Up to ${limits.elementsPerGeneration} elements can be always on. Turn one off first.`
    : undefined;
}
