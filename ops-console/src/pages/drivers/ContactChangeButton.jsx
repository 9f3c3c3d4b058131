import { object, string } from 'yup';

import { changeContact } from '../../api/drivers';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonField, { reasonSchema } from '../../components/forms/ReasonField';
import TextField from '../../components/forms/TextField';

const contactSchema = object({
  contact: string().trim().required('Informe o celular ou o e-mail.'),
  reason: reasonSchema,
});

export default function ContactChangeButton({ accountId, onSuccess }) {
  return (
    <FormDialogButton
      button={{ label: 'Trocar contato perdido…' }}
      title="Trocar contato perdido"
      description="Confirme antes a identidade de quem pediu: os códigos de acesso passam a ir para o contato novo. Todas as sessões são encerradas."
      submitLabel="Trocar contato"
      successMessage="Contato trocado."
      form={{
        initialValues: { contact: '', reason: '' },
        schema: contactSchema,
        onSubmit: (values) => changeContact(accountId, values),
      }}
      onSuccess={onSuccess}
    >
      <TextField name="contact" label="Celular com DDD ou e-mail novo" />
      <ReasonField hint="Diga como a identidade foi confirmada. Fica na auditoria." />
    </FormDialogButton>
  );
}
