import { buildGrade } from '@/test/fixtures';

import { calculateGradeChange } from './gradeChange';

const first = buildGrade({ id: 'first', overall: 80, createdAt: '2027-01-08T12:00:00Z' });

it.each([
  [77, 'Down 3 points'],
  [78, 'About the same'],
  [80, 'About the same'],
  [82, 'About the same'],
  [83, 'Up 3 points'],
])('summarizes a change from 80 to %i as "%s"', (overall, expectedSummary) => {
  const grade = buildGrade({ overall });

  expect(calculateGradeChange(grade, [grade, first])?.summary).toBe(expectedSummary);
});

it('ignores later grades', () => {
  expect(calculateGradeChange(first, [buildGrade(), first])).toBeUndefined();
});

it('finds the previous grade in a history that lacks the new one', () => {
  expect(calculateGradeChange(buildGrade(), [first])?.previousGrade).toBe(first);
});
