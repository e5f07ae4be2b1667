import type { Usage } from '@/api/types';

/** A counter of `Usage`. Each AI action spends one of them. */
export type QuotaName = keyof Pick<Usage, 'generations' | 'gradings' | 'comparisons'>;

export const QUOTA_UNITS: Record<QuotaName, string> = {
  generations: 'generation',
  gradings: 'grading',
  comparisons: 'comparison',
};

export const QUOTA_NAMES = Object.keys(QUOTA_UNITS) as QuotaName[];
