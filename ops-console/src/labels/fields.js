import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';

import { formatCents, formatCoordinate, formatInteger, MISSING_VALUE } from '../utils/numbers';
import { ROLE_LABELS } from './accounts';
import { DIRECTION_LABELS } from './money';

export const PHOTO_LABELS = {
  selfie: 'Selfie',
  application_selfie: 'Selfie do cadastro',
  document: 'Documento',
};

/** Version 2 keeps the letters of an alphanumeric CNPJ. */
export const formatStationCnpj = (cnpj) => formatCnpj(cnpj, { version: 2 });

/** The fields of audit details and imported rows, in display order. Others are not displayed. */
const FIELDS = [
  ['name', 'Nome'],
  ['cnpj', 'CNPJ', formatStationCnpj],
  ['address', 'Endereço'],
  ['highway', 'Rodovia'],
  ['highwayKm', 'Km'],
  ['city', 'Cidade'],
  ['uf', 'UF'],
  ['lat', 'Latitude', formatCoordinate],
  ['lng', 'Longitude', formatCoordinate],
  ['dieselS10Cents', 'S10', formatCents],
  ['dieselS500Cents', 'S500', formatCents],
  ['cashbackCentsPerLitre', 'Cashback', formatCents],
  ['number', 'Bomba'],
  ['direction', 'Tipo', (direction) => DIRECTION_LABELS[direction]],
  ['amountCents', 'Valor', formatCents],
  ['reference', 'Transferência'],
  ['contact', 'Contato'],
  ['photo', 'Foto', (photo) => PHOTO_LABELS[photo]],
  ['role', 'Papel', (role) => ROLE_LABELS[role]],
  ['isActive', 'Acesso', (isActive) => (isActive ? 'Ativo' : 'Desativado')],
  ['createdCount', 'Novos', formatInteger],
  ['updatedCount', 'Atualizados', formatInteger],
  ['unchangedCount', 'Sem mudança', formatInteger],
].map(([name, label, formatValue = String]) => ({
  name,
  label,
  formatField: (record) => (record[name] == null ? MISSING_VALUE : formatValue(record[name])),
}));

/** Returns a line such as "S10: R$ 6,19" for each field of `record` that has a value. */
export function describeFields(record) {
  return FIELDS.filter(({ name }) => record[name] != null).map(
    ({ label, formatField }) => `${label}: ${formatField(record)}`,
  );
}

/** Returns a line such as "S10: de R$ 6,19 para R$ 6,25" for each field that differs. */
export function describeChanges(previous, current) {
  return FIELDS.filter(({ name }) => previous[name] !== current[name]).map(
    ({ label, formatField }) =>
      `${label}: de ${formatField(previous)} para ${formatField(current)}`,
  );
}
