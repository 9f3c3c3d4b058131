export function isOrderOpen(order) {
  return ['authorised', 'dispensing'].includes(order.status);
}
