import { calculateContrast, parseHexColor } from './color';

it.each(['#ff8800', 'FF8800', ' #Ff8800 '])('parses %j as #FF8800', (text) => {
  expect(parseHexColor(text)).toBe('#FF8800');
});

it.each(['', '#F80', 'FF88001', 'GG8800', '##FF8800', 'orange'])('rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF8800', '#FF8800', 1],
])('gives %s and %s a contrast of %d', (first, second, expected) => {
  expect(calculateContrast(first, second)).toBeCloseTo(expected, 2);
});
