import { describeLetter, getScoreColor } from './scores';

describe('getScoreColor', () => {
  it.each([
    [80, 'success'],
    [79, 'warning'],
    [60, 'warning'],
    [59, 'accent'],
  ])('colors %i as %s', (score, expected) => {
    expect(getScoreColor(score)).toBe(expected);
  });
});

describe('describeLetter', () => {
  it('spells out the signs', () => {
    expect(['A+', 'A', 'A−'].map(describeLetter)).toEqual(['A plus', 'A', 'A minus']);
  });
});
