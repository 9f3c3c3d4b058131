import { formatDistance, formatLitres, formatCompactNumber, parseWholeQuantity } from '../units';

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

test.each([
  [276.4, '276'],
  [9_420, '9,4 mil'],
  [15_310, '15 mil'],
  [1_234_567, '1,2 mi'],
])('formatCompactNumber(%d) is %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each(['482310', '482.310', '482,310', ' 482 310 km', '482310,7', '482.310,7 KM'])(
  'parseWholeQuantity reads "%s" as 482310',
  (text) => {
    expect(parseWholeQuantity(text)).toBe(482_310);
  },
);

test.each(['', '-5', '1e5', '300+300', '48.23.10'])('parseWholeQuantity rejects "%s"', (text) => {
  expect(parseWholeQuantity(text)).toBeNaN();
});
