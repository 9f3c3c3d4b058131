import { formatCurrency } from '@brazilian-utils/brazilian-utils/format-currency';

export const MILLILITRES_PER_LITRE = 1000;
export const NO_BREAK_SPACE = '\u00a0';

const METRES_PER_KILOMETRE = 1000;

export function formatNumber(value, fractionDigits = 0) {
  return formatCurrency(value, { precision: fractionDigits });
}

/** Formats a chart label: "276", "9,4 mil", "15 mil" or "1,2 mi". */
export function formatCompactNumber(value) {
  if (value < 1000) return formatNumber(value);
  const [scaledValue, suffix] =
    value < 1_000_000 ? [value / 1000, 'mil'] : [value / 1_000_000, 'mi'];
  return `${formatNumber(scaledValue, scaledValue < 10 ? 1 : 0)} ${suffix}`;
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

/**
 * Reads a quantity as people write it: "482.310 km" and "482310,7" are both 482310.
 * Returns NaN for any other text.
 */
export function parseWholeQuantity(text) {
  const match = text
    .replace(/\s/g, '')
    .match(/^(\d{1,3}(?:[.,]\d{3})+|\d+)(?:[.,]\d{0,2})?(?:km|l|litros)?$/i);
  return match ? Number(match[1].replace(/[.,]/g, '')) : NaN;
}
