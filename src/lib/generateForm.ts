import { z } from 'zod';

import type {
  Config,
  Element,
  GenerateRequest,
  Limits,
  PlatformId,
  StyleId,
  StyleProfile,
  Thumbnail,
} from '@/api/types';

import { HEADLINE_POSITIONS } from './headline';
import { countCharacters, createOptionalTextSchema, createRequiredTextSchema } from './text';

export interface GenerateFormValues {
  title: string;
  prompt: string;
  platform: PlatformId;
  /** Applies unless `profileId` names an available profile. */
  styleId: StyleId;
  profileId: string | null;
  /** Null selects the default-on elements. */
  elementIds: string[] | null;
}

/** The profiles and elements that the current plan may use. */
export interface BrandOptions {
  profiles: StyleProfile[];
  elements: Element[];
}

/** What a generation inherits from an earlier headline. An absent field gets its default. */
export type KeptHeadline = Pick<GenerateRequest, 'headline' | 'headlinePosition'>;

/** The query of a `/generate` link. `elementIds` is comma-separated. */
export type GenerateParams = Partial<Record<keyof GenerateRequest, string>>;

export const EMPTY_GENERATE_FORM: GenerateFormValues = {
  title: '',
  prompt: '',
  platform: 'youtube',
  styleId: 'modern',
  profileId: null,
  elementIds: null,
};

export function createGenerateSchema(
  limits: Limits,
): z.ZodType<GenerateFormValues, GenerateFormValues> {
  return z.object({
    title: createRequiredTextSchema({
      maxLength: limits.titleLength,
      blankMessage: "Type your video's title first.",
    }),
    prompt: createOptionalTextSchema({ maxLength: limits.promptLength }),
    platform: z.custom<PlatformId>(),
    styleId: z.custom<StyleId>(),
    profileId: z.string().nullable(),
    elementIds: z.array(z.string()).nullable(),
  });
}

/** Returns the members of `elements` that `elementIds` selects; null selects the default-on ones. */
export function selectElements(elements: Element[], elementIds: string[] | null): Element[] {
  return elements.filter((element) => elementIds?.includes(element.id) ?? element.defaultOn);
}

/** Builds the request. `elementIds` is always explicit, so it matches what the form showed. */
export function buildGenerateRequest(
  { title, prompt, platform, styleId, profileId, elementIds }: GenerateFormValues,
  { profiles, elements }: BrandOptions,
): GenerateRequest {
  const profile = profiles.find(({ id }) => id === profileId);
  return {
    title,
    platform,
    ...(prompt ? { prompt } : {}),
    ...(profile ? { profileId: profile.id } : { styleId }),
    elementIds: selectElements(elements, elementIds).map(({ id }) => id),
  };
}

/** Reports whether `brandOptions` still has the profile and elements that `request` names. */
export function canRepeatRequest(request: GenerateRequest, brandOptions: BrandOptions): boolean {
  const availableIds = [...brandOptions.profiles, ...brandOptions.elements].map(({ id }) => id);
  const requiredIds = [request.profileId ?? [], request.elementIds ?? []].flat();
  return requiredIds.every((id) => availableIds.includes(id));
}

/**
 * Returns the request that regenerates `thumbnail`. It names the headline and its position only
 * where the server's defaults could differ from them.
 */
export function buildRepeatRequest(
  thumbnail: Thumbnail,
  config: Config | undefined,
): GenerateRequest {
  const { title = '', headline, headlineOmitted, headlinePosition } = thumbnail;
  const platform = config?.platforms.find(({ id }) => id === thumbnail.platform);
  const isDefaultHeadline =
    config !== undefined &&
    headline === title &&
    countCharacters(title) <= config.limits.unshortenedTitleLength;
  return normalizeRequest({
    ...thumbnail,
    title,
    headline: isDefaultHeadline || headlineOmitted ? undefined : headline,
    headlinePosition:
      headlinePosition === platform?.defaultHeadlinePosition ? undefined : headlinePosition,
  });
}

export function isSameRequest(first: GenerateRequest, second: GenerateRequest): boolean {
  return JSON.stringify(normalizeRequest(first)) === JSON.stringify(normalizeRequest(second));
}

/** Returns only the request's own fields, in one order and with one form of each empty value. */
function normalizeRequest(request: GenerateRequest): GenerateRequest {
  return {
    title: request.title,
    platform: request.platform,
    prompt: request.prompt || undefined,
    styleId: request.styleId,
    profileId: request.profileId,
    elementIds: request.elementIds ?? [],
    headline: request.headline,
    headlinePosition: request.headlinePosition,
  };
}

/** Returns the link that opens Generate filled in with `request`. */
export function createGenerateHref({ elementIds, ...request }: GenerateRequest): {
  pathname: '/generate';
  params: GenerateParams;
} {
  return { pathname: '/generate', params: { ...request, elementIds: elementIds?.join(',') } };
}

/** Keeps the last value of each parameter, since a link can repeat one. */
export function parseGenerateParams(query: Record<string, string | string[]>): GenerateParams {
  return Object.fromEntries(
    Object.entries(query).map(([name, value]) => [name, [value].flat().pop()]),
  );
}

/** Applies a link's `params` over the saved `draft`. A link with a title replaces all of it. */
export function getInitialValues(
  draft: GenerateFormValues,
  params: GenerateParams,
  config: Config,
): GenerateFormValues {
  const base = params.title === undefined ? draft : EMPTY_GENERATE_FORM;
  const style = config.styles.find(({ id }) => id === params.styleId);
  return {
    title: params.title ?? base.title,
    prompt: params.prompt ?? base.prompt,
    platform: config.platforms.find(({ id }) => id === params.platform)?.id ?? base.platform,
    styleId: style?.id ?? base.styleId,
    profileId: params.profileId ?? (style ? null : base.profileId),
    elementIds: params.elementIds?.split(',').filter(Boolean) ?? base.elementIds,
  };
}

export function parseKeptHeadline({ headline, headlinePosition }: GenerateParams): KeptHeadline {
  return {
    headline,
    headlinePosition: HEADLINE_POSITIONS.find((position) => position === headlinePosition),
  };
}
