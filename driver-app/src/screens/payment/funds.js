export function getFundsError(amountCents, account) {
  return amountCents > account?.availableCents ? 'Saldo insuficiente' : null;
}
