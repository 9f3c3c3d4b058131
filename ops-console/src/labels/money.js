export const TRANSACTION_TYPE_LABELS = {
  pix_out: 'Pix enviado',
  pix_in: 'Pix recebido',
  bill: 'Conta paga',
  fuel: 'Abastecimento',
  card: 'Compra no cartão',
  atm: 'Saque',
  cashback: 'Cashback',
  refund: 'Devolução',
  adjustment: 'Ajuste',
};

export const TRANSACTION_STATUS_TAGS = {
  pending: { label: 'Processando', tone: 'warning' },
  completed: { label: 'Concluída', tone: 'success' },
  failed: { label: 'Não realizada', tone: 'danger' },
  reversed: { label: 'Estornada', tone: 'neutral' },
};

export const ADJUSTMENT_STATUS_TAGS = {
  pending: { label: 'Aguardando aprovação', tone: 'warning' },
  approved: { label: 'Aprovado', tone: 'success' },
  rejected: { label: 'Recusado', tone: 'neutral' },
};

export const DIRECTION_LABELS = { in: 'Crédito', out: 'Débito' };

export const SYSTEM_ACCOUNT_LABELS = {
  pix: 'Pix',
  bills: 'Boletos',
  card: 'Cartão e saques',
  cashback_expense: 'Despesa de cashback',
  station_payable: 'Vendas dos postos',
  receivable: 'Valores adiantados',
  adjustments: 'Ajustes',
};
