export const TICKET_KIND_LABELS = {
  driver_report: 'Relato de motorista',
  late_settlement: 'Cobrança fora do prazo',
  price_deviation: 'Preço diferente do anunciado',
  long_fill_up: 'Abastecimento sem conclusão',
  unknown_payment: 'Pagamento sem resposta',
  conflicting_payment_result: 'Resultado divergente do parceiro',
  card_shortfall: 'Compra acima do saldo',
  closed_account_credit: 'Crédito em conta encerrada',
};

export const TICKET_STATUS_TAGS = {
  open: { label: 'Aberta', tone: 'warning' },
  answered: { label: 'Respondida', tone: 'info' },
  closed: { label: 'Encerrada', tone: 'neutral' },
};
