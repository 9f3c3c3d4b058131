import { Plus } from 'lucide-react';
import { object, string } from 'yup';

import { addMember } from '../../api/members';
import FormDialogButton from '../../components/forms/FormDialogButton';
import TextField from '../../components/forms/TextField';
import RoleField from './RoleField';

const form = {
  initialValues: { name: '', email: '', role: 'analyst' },
  schema: object({
    name: string().trim().required('Informe o nome.'),
    email: string().trim().required('Informe o e-mail.'),
  }),
  onSubmit: addMember,
};

export default function NewMemberButton({ onPasswordIssued }) {
  return (
    <FormDialogButton
      button={{ label: 'Adicionar pessoa', variant: 'primary', icon: Plus }}
      title="Adicionar pessoa"
      description="Você recebe uma senha temporária para entregar a ela."
      submitLabel="Adicionar"
      form={form}
      onSuccess={onPasswordIssued}
    >
      <TextField name="name" label="Nome completo" />
      <TextField
        name="email"
        label="E-mail"
        hint="Os códigos de entrada vão para este endereço."
        inputMode="email"
      />
      <RoleField />
    </FormDialogButton>
  );
}
