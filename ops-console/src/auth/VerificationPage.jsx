import { useMutation } from '@tanstack/react-query';
import { object, string } from 'yup';

import { completeSignIn, startSignIn } from '../api/session';
import AlertBanner from '../components/AlertBanner';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import Form from '../components/forms/Form';
import SubmitButton from '../components/forms/SubmitButton';
import TextField from '../components/forms/TextField';
import AuthLayout from './AuthLayout';

const INCOMPLETE_CODE_MESSAGE = 'Digite os 6 números do código.';

const verificationSchema = object({
  verificationCode: string()
    .transform((text) => text.replace(/\D/g, ''))
    .length(6, INCOMPLETE_CODE_MESSAGE)
    .required(INCOMPLETE_CODE_MESSAGE),
});

export default function VerificationPage({ credentials, onBack }) {
  const resend = useMutation({ mutationFn: () => startSignIn(credentials) });

  return (
    <AuthLayout
      title="Confira o seu e-mail"
      description={`Enviamos um código para ${credentials.email}. Ele vale por 10 minutos.`}
    >
      <Form
        initialValues={{ verificationCode: '' }}
        schema={verificationSchema}
        onSubmit={completeSignIn}
        actions={<SubmitButton>Entrar</SubmitButton>}
      >
        <TextField
          name="verificationCode"
          label="Código de 6 números"
          className="code-input"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Form>
      {resend.isSuccess && <AlertBanner tone="success">Enviamos um código novo.</AlertBanner>}
      <ErrorBanner error={resend.error} />
      <div className="split-row">
        <Button variant="link" onClick={onBack}>
          Voltar
        </Button>
        <Button variant="link" isPending={resend.isPending} onClick={() => resend.mutate()}>
          Reenviar código
        </Button>
      </div>
    </AuthLayout>
  );
}
