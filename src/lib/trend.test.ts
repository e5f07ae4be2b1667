import {
  calculateTrendChange,
  calculateTrendLayout,
  findNearestIndex,
  formatTrendPoint,
} from './trend';

const AREA = { left: 30, top: 10, width: 200, height: 100 };

function buildTrend(...scores: number[]) {
  const createdAt = new Date(2020, 10, 2).toISOString();
  return scores.map((overall) => ({ createdAt, overall, gradeCount: 1 }));
}

describe('calculateTrendLayout', () => {
  it('spans the plot area with the lowest and highest possible scores', () => {
    expect(calculateTrendLayout(buildTrend(0, 50, 100), AREA).points).toEqual([
      { x: 30, y: 110 },
      { x: 130, y: 60 },
      { x: 230, y: 10 },
    ]);
  });

  it('keeps a wide axis when every score is the same', () => {
    const { ticks } = calculateTrendLayout(buildTrend(100, 100), AREA);

    expect(ticks.map((tick) => tick.score)).toEqual([100, 80, 60]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-50, 0],
    [79, 0],
    [81, 1],
    [500, 2],
  ])('maps x = %i to index %i', (x, expectedIndex) => {
    const layout = calculateTrendLayout(buildTrend(60, 70, 80), AREA);

    expect(findNearestIndex(layout, x)).toBe(expectedIndex);
  });
});

describe('calculateTrendChange', () => {
  it.each([
    [[58, 40, 91], '+33 since Nov 2, 2020'],
    [[70, 69], '−1 since Nov 2, 2020'],
    [[70, 70], 'Steady since Nov 2, 2020'],
    [[70], undefined],
  ])('labels %j as %s', (scores, expectedLabel) => {
    expect(calculateTrendChange(buildTrend(...scores))?.label).toBe(expectedLabel);
  });
});

describe('formatTrendPoint', () => {
  it('calls a point that merges several grades an average', () => {
    const [point] = buildTrend(72);

    expect(formatTrendPoint({ ...point, gradeCount: 3 })).toBe('72 average · Nov 2, 2020');
  });
});
