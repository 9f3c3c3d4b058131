import { formatCents, formatSignedCents, formatWholeReais } from '../money';

test.each([
  [0, 'R$\u00a00,00'],
  [5, 'R$\u00a00,05'],
  [255_263, 'R$\u00a02.552,63'],
  [999_999_999_999, 'R$\u00a09.999.999.999,99'],
])('formats %i centavos as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test('prefixes a debit with a minus sign', () => {
  expect(formatSignedCents(4200, 'out')).toBe('−\u00a0R$\u00a042,00');
});

test('rounds whole reais down', () => {
  expect(formatWholeReais(11_499)).toBe('R$\u00a0114');
});
