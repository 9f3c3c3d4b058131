/** Returns the route that shows a completed payment whose response has the id `resultId`. */
export function buildResultRoute({ name, idParam }, resultId) {
  return { name, params: idParam && { [idParam]: resultId } };
}

/** Returns the route that shows "Processando", and then the outcome, for a stored attempt. */
export function buildStatusRoute(idempotencyKey) {
  return { name: 'PaymentStatus', params: { idempotencyKey } };
}
