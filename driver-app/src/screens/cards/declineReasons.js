const DECLINE_REASONS = {
  account_not_active: 'A conta estava bloqueada',
  card_cancelled: 'O cartão foi cancelado',
  card_frozen: 'O cartão estava bloqueado',
  card_not_activated: 'Faltava ativar o cartão',
  incorrect_card_details: 'Validade ou código errado',
  incorrect_card_pin: 'Senha do cartão errada',
  insufficient_funds: 'Saldo insuficiente',
};

/** An installed app can be older than the server, so `reason` can be unknown. */
export function describeDeclineReason(reason) {
  return DECLINE_REASONS[reason] ?? 'Fale com o atendimento';
}
