import { formatDistance, formatLitres } from '../units';

test('formats litres with the three decimals that a pump shows', () => {
  expect(formatLitres(120_500)).toBe('120,500\u00a0L');
});

test.each([
  [347, '350\u00a0m'],
  [996, '1,0\u00a0km'],
  [2_740, '2,7\u00a0km'],
  [1_227_400, '1.227\u00a0km'],
])('formats %i metres as %s', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});
