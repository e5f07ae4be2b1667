import { formatDateRange, getDateBounds, setRangeDate } from './dateRange';

const range = { startDate: new Date(2020, 2, 3, 15), endDate: new Date(2020, 2, 9, 8) };

describe('getDateBounds', () => {
  it('counts today as one of the days of a preset', () => {
    const bounds = getDateBounds({ label: 'Last 7 days', dayCount: 7 }, new Date(2020, 2, 9, 8));

    expect(bounds).toEqual({ from: new Date(2020, 2, 3).toISOString() });
  });

  it('includes both local days of a custom range in full', () => {
    expect(getDateBounds(range)).toEqual({
      from: new Date(2020, 2, 3).toISOString(),
      to: new Date(2020, 2, 9, 23, 59, 59, 999).toISOString(),
    });
  });
});

describe('setRangeDate', () => {
  it('keeps the other end while the range stays in order', () => {
    const date = new Date(2020, 2, 5);

    expect(setRangeDate(range, 'startDate', date)).toEqual({ ...range, startDate: date });
  });

  it('moves the other end when the two would cross', () => {
    const date = new Date(2020, 1, 1);

    expect(setRangeDate(range, 'endDate', date)).toEqual({ startDate: date, endDate: date });
  });
});

describe('formatDateRange', () => {
  it('names a one-day range once', () => {
    expect(formatDateRange({ ...range, endDate: range.startDate })).toBe('Mar 3, 2020');
  });
});
