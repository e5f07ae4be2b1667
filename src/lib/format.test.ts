import { formatCount, formatRelativeDate } from './format';

describe('formatRelativeDate', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 0, 5) }));
  afterEach(() => jest.useRealTimers());

  it.each([
    [new Date(2027, 0, 11, 0, 0), 'Today'],
    [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 9, 23, 59), 'Jan 9'],
    [new Date(2026, 11, 31, 23, 59), 'Dec 31, 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDate(date.toISOString())).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 grades'],
    [1, '1 grade'],
    [1200, '1,200 grades'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'grade')).toBe(expected);
  });
});
