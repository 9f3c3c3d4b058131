import ChoiceField from '../../components/forms/ChoiceField';
import { ROLE_LABELS } from '../../labels/accounts';

const ROLE_CHOICES = [
  {
    value: 'analyst',
    label: ROLE_LABELS.analyst,
    description: 'Filas, postos, caixas e contas de motoristas.',
  },
  {
    value: 'admin',
    label: ROLE_LABELS.admin,
    description: 'Também equipe, chaves, ajustes e repasses.',
  },
];

export default function RoleField() {
  return <ChoiceField name="role" label="Papel" choices={ROLE_CHOICES} />;
}
