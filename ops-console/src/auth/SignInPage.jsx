import { useState } from 'react';
import { object, string } from 'yup';

import { startSignIn } from '../api/session';
import AlertBanner from '../components/AlertBanner';
import Form from '../components/forms/Form';
import SubmitButton from '../components/forms/SubmitButton';
import TextField from '../components/forms/TextField';
import AuthLayout from './AuthLayout';
import VerificationPage from './VerificationPage';

const credentialsSchema = object({
  email: string().trim().required('Informe o seu e-mail.'),
  password: string().required('Informe a sua senha.'),
});

/** `expiredEmail` is the address of the member whose session has just ended, if any. */
export default function SignInPage({ expiredEmail }) {
  const [credentials, setCredentials] = useState({ email: expiredEmail ?? '', password: '' });

  if (credentials.password) {
    const clearPassword = () => setCredentials({ ...credentials, password: '' });
    return <VerificationPage credentials={credentials} onBack={clearPassword} />;
  }

  return (
    <AuthLayout title="Entrar" description="Acesso restrito à equipe de operações do Trecho.">
      {expiredEmail && (
        <AlertBanner tone="info" title="Sua sessão terminou">
          Entre de novo para continuar de onde parou. O que você digitou está guardado.
        </AlertBanner>
      )}
      <Form
        initialValues={credentials}
        schema={credentialsSchema}
        onSubmit={startSignIn}
        onSuccess={(_response, values) => setCredentials(values)}
        actions={<SubmitButton>Continuar</SubmitButton>}
      >
        <TextField
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="username"
          autoFocus={!credentials.email}
        />
        <TextField
          name="password"
          label="Senha"
          type="password"
          autoComplete="current-password"
          autoFocus={Boolean(credentials.email)}
        />
      </Form>
      <small>Esqueceu a senha? Peça uma senha temporária a um administrador.</small>
    </AuthLayout>
  );
}
