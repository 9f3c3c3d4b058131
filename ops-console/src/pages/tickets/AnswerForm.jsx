import { useFormikContext } from 'formik';
import { object, string } from 'yup';

import { answerTicket, closeTicket } from '../../api/tickets';
import Form from '../../components/forms/Form';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import { useToast } from '../../hooks/useToast';

const answerSchema = object({ message: string().trim().required('Escreva a resposta.') });

function getAnswerHint({ kind, hasAnswer }) {
  if (hasAnswer) return 'O motorista recebe um aviso no celular.';
  if (kind === 'driver_report') return 'Um relato só pode ser encerrado depois de respondido.';
  return 'O motorista só vê esta ocorrência se você responder, e não lê o alerta do sistema.';
}

function AnswerActions({ ticket }) {
  // Closing removes the form, and would discard an unsent answer.
  const { dirty: hasUnsentAnswer } = useFormikContext();
  const needsAnswer = ticket.kind === 'driver_report' && !ticket.hasAnswer;

  return (
    <div className="action-row">
      <ReasonDialogButton
        button={{ label: 'Encerrar…', isDisabled: needsAnswer || hasUnsentAnswer }}
        title="Encerrar ocorrência"
        description="Ela não pode ser reaberta. O motorista não lê o motivo."
        submitLabel="Encerrar ocorrência"
        successMessage="Ocorrência encerrada."
        onSubmit={(reason) => closeTicket(ticket.id, reason)}
      />
      <SubmitButton>Enviar resposta</SubmitButton>
    </div>
  );
}

export default function AnswerForm({ ticket }) {
  const showToast = useToast();

  return (
    <Form
      initialValues={{ message: '' }}
      schema={answerSchema}
      onSubmit={({ message }) => answerTicket(ticket.id, message)}
      onSuccess={() => showToast('Resposta enviada.')}
      actions={<AnswerActions ticket={ticket} />}
    >
      <TextField
        name="message"
        label="Resposta ao motorista"
        hint={getAnswerHint(ticket)}
        isMultiline
      />
    </Form>
  );
}
