import { string } from 'yup';

import TextField from './TextField';

export const reasonSchema = string().trim().required('Informe o motivo.');

export default function ReasonField({
  isOptional = false,
  hint = 'Fica na auditoria, com o seu nome.',
}) {
  const label = isOptional ? 'Motivo (opcional)' : 'Motivo';

  return <TextField name="reason" label={label} hint={hint} isMultiline={!isOptional} />;
}
