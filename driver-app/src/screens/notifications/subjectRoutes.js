const SUBJECT_ROUTES = {
  account: { name: 'AccountStatus' },
  bill: { name: 'Bill', idParam: 'billId' },
  card: { name: 'Card', idParam: 'cardId' },
  fuel_order: { name: 'FuelOrder', idParam: 'orderId' },
  fuel_reservation: { name: 'FuelCode', idParam: 'reservationId' },
  pin_recovery: { name: 'PinRecovery' },
  security: { name: 'Support' },
  ticket: { name: 'Ticket', idParam: 'ticketId' },
  transaction: { name: 'Receipt', idParam: 'transactionId' },
};

/** Opens what a notification is about. A subject from a newer server opens the list. */
export function openSubject(navigation, { subjectType, subjectId }) {
  const { name, idParam } = SUBJECT_ROUTES[subjectType] ?? { name: 'Notifications' };
  navigation.navigate(name, idParam && { [idParam]: subjectId });
}
