/** The audit actions, grouped by the type of their subject. `subjectPath` is the subject's page. */
export const AUDIT_GROUPS = [
  {
    label: 'Motorista',
    subjectPath: '/drivers',
    actionLabels: {
      identity_approved: 'Aprovou a conta',
      identity_rejected: 'Recusou a conta',
      recovery_approved: 'Aprovou a recuperação de senha',
      recovery_rejected: 'Recusou a recuperação de senha',
      photo_viewed: 'Abriu uma foto',
      personal_data_revealed: 'Viu os dados pessoais',
      account_blocked: 'Bloqueou a conta',
      account_unblocked: 'Desbloqueou a conta',
      sessions_ended: 'Encerrou as sessões',
      contact_changed: 'Trocou um contato',
      adjustment_requested: 'Pediu um ajuste',
      adjustment_approved: 'Aprovou um ajuste',
      adjustment_rejected: 'Recusou um ajuste',
    },
  },
  {
    label: 'Posto',
    subjectPath: '/stations',
    actionLabels: {
      station_created: 'Cadastrou o posto',
      station_updated: 'Editou o posto',
      station_activated: 'Reativou o posto',
      station_deactivated: 'Desativou o posto',
      station_prices_changed: 'Alterou os preços',
      station_rate_changed: 'Alterou o cashback',
      station_key_issued: 'Gerou uma chave de acesso',
      pump_added: 'Adicionou uma bomba',
      pump_removed: 'Removeu uma bomba',
      payout_recorded: 'Registrou um repasse',
    },
  },
  {
    label: 'Caixa 24 horas',
    actionLabels: {
      atm_created: 'Cadastrou o caixa',
      atm_updated: 'Editou o caixa',
      atm_removed: 'Removeu o caixa',
    },
  },
  {
    label: 'Abastecimento',
    subjectPath: '/fuel-orders',
    actionLabels: {
      fuel_order_settled: 'Concluiu o abastecimento',
      fuel_order_cancelled: 'Cancelou o abastecimento',
      fuel_order_reversed: 'Estornou o abastecimento',
    },
  },
  {
    label: 'Ocorrência',
    subjectPath: '/tickets',
    actionLabels: {
      ticket_answered: 'Respondeu à ocorrência',
      ticket_closed: 'Encerrou a ocorrência',
    },
  },
  {
    label: 'Importação',
    actionLabels: { stations_imported: 'Importou postos', atms_imported: 'Importou caixas' },
  },
  {
    label: 'Equipe',
    actionLabels: {
      staff_signed_in: 'Entrou no sistema',
      staff_added: 'Adicionou à equipe',
      staff_access_changed: 'Mudou o acesso',
      staff_password_changed: 'Trocou a própria senha',
      staff_password_reset: 'Redefiniu a senha',
    },
  },
];

export function findAuditGroup(action) {
  return AUDIT_GROUPS.find(({ actionLabels }) => action in actionLabels);
}

export function getAuditActionLabel(action) {
  return findAuditGroup(action).actionLabels[action];
}
