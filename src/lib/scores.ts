import type { ColorName } from '@/theme';

/** The lowest score that counts toward the win rate. */
export const HIGH_SCORE_THRESHOLD = 80;
const MIDDLE_SCORE_THRESHOLD = 60;

export const CRITERION_LABELS = {
  clickability: 'Clickability',
  composition: 'Composition',
  colorHarmony: 'Color harmony',
  readability: 'Text readability',
  emotionalImpact: 'Emotional impact',
  brandConsistency: 'Brand consistency',
} as const;

export type CriterionKey = keyof typeof CRITERION_LABELS;

/** The six criteria in display order. */
export const CRITERIA = (Object.keys(CRITERION_LABELS) as CriterionKey[]).map((key) => ({
  key,
  label: CRITERION_LABELS[key],
}));

/** Returns the color of `score`'s band; `inverse` selects the set for dark surfaces. */
export function getScoreColor(score: number, inverse = false): ColorName {
  if (score >= HIGH_SCORE_THRESHOLD) return inverse ? 'inverseSuccess' : 'success';
  if (score >= MIDDLE_SCORE_THRESHOLD) return inverse ? 'inverseWarning' : 'warning';
  return inverse ? 'inverseAccent' : 'accent';
}

/** Spells out the sign of `letter`, which screen readers skip: "A−" becomes "A minus". */
export function describeLetter(letter: string): string {
  return letter.replace('+', ' plus').replace('−', ' minus');
}
