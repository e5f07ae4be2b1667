import type {
  Comparison,
  Config,
  Grade,
  Thumbnail,
  ThumbnailDetail,
  Usage,
  User,
} from '@/api/types';

const USER_ID = 'user-1';
const CREATED_AT = '2027-01-10T12:00:00Z';

export function buildUser(overrides?: Partial<User>): User {
  return {
    id: USER_ID,
    email: 'creator@example.com',
    plan: 'starter',
    periodStart: '2027-01-01T00:00:00Z',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUsage(overrides?: Partial<Usage>): Usage {
  return {
    plan: 'starter',
    periodStart: '2027-01-01T00:00:00Z',
    periodEnd: '2027-02-01T00:00:00Z',
    generations: { usedCount: 0, limit: 2 },
    gradings: { usedCount: 0, limit: 5 },
    comparisons: { usedCount: 0, limit: 2 },
    ...overrides,
  };
}

export function buildThumbnail(overrides?: Partial<Thumbnail>): Thumbnail {
  const id = overrides?.id ?? 'thumbnail-1';
  return {
    id,
    userId: USER_ID,
    source: 'generated',
    title: 'My first vlog',
    platform: 'youtube',
    styleId: 'vlog',
    elementIds: [],
    width: 1280,
    height: 720,
    imageKey: `${id}.jpg`,
    previewKey: `${id}-preview.jpg`,
    watermarked: true,
    quality: 'standard',
    status: 'ready',
    headline: 'My first vlog',
    headlineOmitted: false,
    headlinePosition: 'left',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildThumbnailDetail(overrides?: Partial<ThumbnailDetail>): ThumbnailDetail {
  return { grades: [], comparisons: [], ...buildThumbnail(overrides) };
}

export function buildGrade(overrides?: Partial<Grade>): Grade {
  return {
    id: 'grade-1',
    thumbnailId: 'thumbnail-1',
    userId: USER_ID,
    platform: 'youtube',
    clickability: 88,
    composition: 84,
    colorHarmony: 90,
    readability: 92,
    emotionalImpact: 74,
    brandConsistency: 82,
    overall: 85,
    letter: 'A',
    notes: {
      clickability: 'The headline raises a question.',
      composition: 'The subject balances the text.',
      colorHarmony: 'The warm colors agree.',
      readability: 'The text is legible at feed size.',
      emotionalImpact: 'No face carries the mood.',
      brandConsistency: 'The type suits the picture.',
    },
    strengths: ['The headline is legible at feed size.'],
    suggestions: ['Add a face with a clear expression.'],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildComparison(overrides?: Partial<Comparison>): Comparison {
  return {
    id: 'comparison-1',
    thumbAId: 'thumbnail-1',
    thumbBId: 'thumbnail-2',
    winner: 'tie',
    gradeA: buildGrade(),
    gradeB: buildGrade({ id: 'grade-2', thumbnailId: 'thumbnail-2' }),
    reasons: ['Both headlines are legible at feed size.'],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

function buildCatalog<Id extends string>(ids: Id[]): { id: Id; name: string }[] {
  return ids.map((id) => ({
    id,
    name: id.charAt(0).toUpperCase() + id.slice(1).replaceAll('-', ' '),
  }));
}

export function buildConfig(overrides?: Partial<Config>): Config {
  return {
    plans: [
      {
        id: 'starter',
        name: 'Starter',
        generations: 2,
        gradings: 5,
        comparisons: 2,
        watermarked: true,
        hasProFeatures: false,
      },
      {
        id: 'creator',
        name: 'Creator',
        generations: 25,
        gradings: 60,
        comparisons: 15,
        watermarked: false,
        hasProFeatures: false,
      },
      {
        id: 'pro',
        name: 'Pro',
        generations: 50,
        gradings: 100,
        comparisons: 25,
        watermarked: false,
        hasProFeatures: true,
      },
    ],
    platforms: [
      { id: 'youtube', name: 'YouTube', width: 1280, height: 720, defaultHeadlinePosition: 'left' },
      { id: 'tiktok', name: 'TikTok', width: 1080, height: 1920, defaultHeadlinePosition: 'top' },
      {
        id: 'instagram',
        name: 'Instagram',
        width: 1080,
        height: 1080,
        defaultHeadlinePosition: 'top',
      },
      { id: 'twitter', name: 'X', width: 1500, height: 500, defaultHeadlinePosition: 'left' },
      {
        id: 'facebook',
        name: 'Facebook',
        width: 1200,
        height: 630,
        defaultHeadlinePosition: 'left',
      },
    ],
    styles: buildCatalog([
      'modern',
      'gaming',
      'cinematic',
      'vlog',
      'reaction',
      'educational',
      'retro',
      'tech',
      'food',
      'travel',
      'fitness',
      'podcast',
    ]),
    fonts: [
      { id: 'poppins', name: 'Poppins' },
      { id: 'orbitron', name: 'Orbitron' },
      { id: 'bebas-neue', name: 'Bebas Neue' },
      { id: 'shantell-sans', name: 'Shantell Sans' },
      { id: 'bangers', name: 'Bangers' },
      { id: 'righteous', name: 'Righteous' },
      { id: 'playfair-display', name: 'Playfair Display' },
      { id: 'anton', name: 'Anton' },
    ],
    moods: buildCatalog([
      'energetic',
      'calm',
      'warm',
      'playful',
      'dramatic',
      'adventurous',
      'professional',
      'mysterious',
    ]),
    compositions: buildCatalog([
      'rule-of-thirds',
      'centered',
      'close-up',
      'wide-scene',
      'split-screen',
      'minimal',
    ]),
    limits: {
      titleLength: 100,
      unshortenedTitleLength: 40,
      promptLength: 300,
      headlineLength: 100,
      brandNoteLength: 300,
      nameLength: 40,
      uploadBytes: 10 * 1024 * 1024,
      elementBytes: 5 * 1024 * 1024,
      headlineEdits: 20,
      profiles: 20,
      profileColors: 5,
      profileFonts: 2,
      elements: 50,
      elementsPerGeneration: 5,
    },
    socialProviders: [],
    ...overrides,
  };
}
