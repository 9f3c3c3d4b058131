import { formatCurrency } from '@brazilian-utils/brazilian-utils/format-currency';

export const MILLILITRES_PER_LITRE = 1000;
export const NO_BREAK_SPACE = '\u00a0';

const METRES_PER_KILOMETRE = 1000;

export function formatNumber(value, fractionDigits = 0) {
  return formatCurrency(value, { precision: fractionDigits });
}

export function formatQuantity(value, unit, fractionDigits = 0) {
  return `${formatNumber(value, fractionDigits)}${NO_BREAK_SPACE}${unit}`;
}

export function formatLitres(litresMilli) {
  return formatQuantity(litresMilli / MILLILITRES_PER_LITRE, 'L', 3);
}

export function formatWholeLitres(litresMilli) {
  return formatQuantity(litresMilli / MILLILITRES_PER_LITRE, 'L');
}

/** Rounds to 10 m under 1 km, to 100 m under 10 km, and to 1 km beyond. */
export function formatDistance(metres) {
  const roundedMetres = Math.round(metres / 10) * 10;
  if (roundedMetres < METRES_PER_KILOMETRE) return formatQuantity(roundedMetres, 'm');
  const kilometres = metres / METRES_PER_KILOMETRE;
  return formatQuantity(kilometres, 'km', kilometres < 10 ? 1 : 0);
}
