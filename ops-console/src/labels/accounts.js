export const ROLE_LABELS = { analyst: 'Analista', admin: 'Administrador' };

export const REVIEW_KIND_LABELS = {
  application: 'Abertura de conta',
  pin_recovery: 'Recuperação de senha',
};

export const REVIEW_STATUS_TAGS = {
  pending: { label: 'Em análise', tone: 'warning' },
  approved: { label: 'Aprovado', tone: 'success' },
  completed: { label: 'Concluído', tone: 'success' },
  rejected: { label: 'Recusado', tone: 'danger' },
  cancelled: { label: 'Cancelado', tone: 'neutral' },
};

export const IDENTITY_FLAG_TAGS = {
  blurry_selfie: { label: 'Selfie pouco nítida', tone: 'warning' },
  unreadable_document: { label: 'Documento ilegível', tone: 'warning' },
  face_mismatch: { label: 'Rosto diverge do documento', tone: 'danger' },
  name_mismatch: { label: 'Nome diverge do CPF', tone: 'danger' },
  birth_date_mismatch: { label: 'Nascimento diverge do CPF', tone: 'danger' },
  irregular_cpf: { label: 'CPF irregular', tone: 'danger' },
  other: { label: 'Outro alerta', tone: 'warning' },
};

export function getAccountTag({ status, kycStatus }) {
  if (status === 'closed') return { label: 'Encerrada', tone: 'neutral' };
  if (status === 'blocked') return { label: 'Bloqueada', tone: 'danger' };
  if (kycStatus === 'pending_review') return REVIEW_STATUS_TAGS.pending;
  if (kycStatus === 'rejected') return { label: 'Cadastro recusado', tone: 'danger' };
  return { label: 'Ativa', tone: 'success' };
}
