export const FUEL_TYPE_LABELS = {
  diesel_s10: 'Diesel S10',
  diesel_s500: 'Diesel S500',
  other: 'Outro',
};

export const FUEL_ORDER_STATUS_TAGS = {
  authorised: { label: 'Bomba liberada', tone: 'info' },
  dispensing: { label: 'Abastecendo', tone: 'warning' },
  settled: { label: 'Pago', tone: 'success' },
  cancelled: { label: 'Cancelado', tone: 'neutral' },
  expired: { label: 'Vencido', tone: 'neutral' },
  reversed: { label: 'Estornado', tone: 'danger' },
};

export const CASHBACK_STATUS_LABELS = {
  pending: 'a creditar',
  credited: 'creditado',
  cancelled: 'cancelado',
};

export const ORDER_PARTY_LABELS = {
  driver: 'Motorista',
  station: 'Posto',
  staff: 'Equipe',
  system: 'Sistema',
};
