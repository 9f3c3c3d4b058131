import { formatNumber, NO_BREAK_SPACE } from './units';

export const CENTS_PER_REAL = 100;
export const CURRENCY_PREFIX = `R$${NO_BREAK_SPACE}`;
export const HIDDEN_FIGURE = '••••';
export const HIDDEN_AMOUNT = `${CURRENCY_PREFIX}${HIDDEN_FIGURE}`;

/** Formats an amount without its currency symbol: "2.552,63". */
export function formatFigure(cents) {
  return formatNumber(cents / CENTS_PER_REAL, 2);
}

export function formatCents(cents) {
  return `${CURRENCY_PREFIX}${formatFigure(cents)}`;
}

export function getSignPrefix(direction) {
  return `${direction === 'in' ? '+' : '−'}${NO_BREAK_SPACE}`;
}

export function formatSignedCents(cents, direction) {
  return `${getSignPrefix(direction)}${formatCents(cents)}`;
}

/** Rounds down, so that a saving or a limit is never overstated. */
export function formatWholeReais(cents) {
  return `${CURRENCY_PREFIX}${formatNumber(Math.floor(cents / CENTS_PER_REAL))}`;
}
