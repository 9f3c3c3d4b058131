export const CENTS_PER_REAL = 100;
export const MILLILITRES_PER_LITRE = 1000;
export const MISSING_VALUE = '—';

const createFormatter = (options) => new Intl.NumberFormat('pt-BR', options).format;
const formatCurrency = createFormatter({ style: 'currency', currency: 'BRL' });
const formatHundredths = createFormatter({ minimumFractionDigits: 2 });
const formatThousandths = createFormatter({ minimumFractionDigits: 3 });

export const formatInteger = createFormatter({ maximumFractionDigits: 0 });
export const formatCompactNumber = createFormatter({
  notation: 'compact',
  maximumFractionDigits: 2,
});
export const formatCoordinate = createFormatter({ maximumFractionDigits: 6 });

export function formatCents(cents) {
  if (cents == null) return MISSING_VALUE;
  return `${cents < 0 ? '−\u00a0' : ''}${formatCurrency(Math.abs(cents) / CENTS_PER_REAL)}`;
}

/** Returns the text of an amount field: "6,19", or "" for null. */
export function formatAmountInput(cents) {
  return cents == null ? '' : formatHundredths(cents / CENTS_PER_REAL);
}

export function formatLitres(litresMilli) {
  return `${formatThousandths(litresMilli / MILLILITRES_PER_LITRE)}\u00a0L`;
}

export function formatWholeLitres(litresMilli) {
  return formatInteger(litresMilli / MILLILITRES_PER_LITRE);
}

export function formatCount(count, singularNoun, pluralNoun) {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function sumField(rows, fieldName) {
  return rows.reduce((total, row) => total + row[fieldName], 0);
}
