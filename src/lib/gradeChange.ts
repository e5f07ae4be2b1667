import { isBefore } from 'date-fns/isBefore';

import type { Grade } from '@/api/types';

/** Two gradings of one image can differ by this many points without meaning anything. */
const INSIGNIFICANT_DIFFERENCE = 2;

export interface GradeChange {
  direction: 'up' | 'down' | 'same';
  summary: string;
  previousGrade: Grade;
}

/** Compares `grade` with the one before it in `history`, which is newest first. */
export function calculateGradeChange(
  grade: Grade,
  history: readonly Grade[],
): GradeChange | undefined {
  const previousGrade = history.find(({ createdAt }) => isBefore(createdAt, grade.createdAt));
  if (!previousGrade) return undefined;

  const difference = grade.overall - previousGrade.overall;
  if (Math.abs(difference) <= INSIGNIFICANT_DIFFERENCE) {
    return { direction: 'same', summary: 'About the same', previousGrade };
  }
  return difference > 0
    ? { direction: 'up', summary: `Up ${difference} points`, previousGrade }
    : { direction: 'down', summary: `Down ${-difference} points`, previousGrade };
}
