import { object } from 'yup';

import { changeAccess, resetPassword } from '../../api/members';
import ChoiceField from '../../components/forms/ChoiceField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import ReasonField, { reasonSchema } from '../../components/forms/ReasonField';
import RoleField from './RoleField';

const ACCESS_CHOICES = [
  { value: 'active', label: 'Ativo', description: 'Pode entrar.' },
  { value: 'disabled', label: 'Desativado', description: 'Não pode entrar.' },
];

const accessSchema = object({ reason: reasonSchema });

export default function MemberActions({ member, onPasswordIssued }) {
  return (
    <div className="action-row">
      {member.isActive && (
        <ReasonDialogButton
          button={{ label: 'Redefinir senha…', size: 'small' }}
          title="Redefinir senha"
          description={`A senha de ${member.name} deixa de valer, e você recebe uma temporária para entregar.`}
          submitLabel="Redefinir senha"
          onSubmit={(reason) => resetPassword(member.id, reason)}
          onSuccess={onPasswordIssued}
        />
      )}
      <FormDialogButton
        button={{ label: 'Mudar acesso…', size: 'small' }}
        title="Mudar acesso"
        description={`A mudança encerra na hora as sessões de ${member.name}.`}
        submitLabel="Salvar acesso"
        successMessage="Acesso salvo."
        form={{
          initialValues: {
            role: member.role,
            access: member.isActive ? 'active' : 'disabled',
            reason: '',
          },
          schema: accessSchema,
          onSubmit: ({ access, ...change }) =>
            changeAccess(member.id, { ...change, isActive: access === 'active' }),
        }}
      >
        <RoleField />
        <ChoiceField name="access" label="Acesso" choices={ACCESS_CHOICES} />
        <ReasonField />
      </FormDialogButton>
    </div>
  );
}
