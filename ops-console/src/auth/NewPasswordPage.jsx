import { useMutation } from '@tanstack/react-query';

import { signOut } from '../api/session';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import Form from '../components/forms/Form';
import SubmitButton from '../components/forms/SubmitButton';
import AuthLayout from './AuthLayout';
import PasswordFields from './PasswordFields';
import { passwordForm } from './passwordForm';

export default function NewPasswordPage() {
  const exit = useMutation({ mutationFn: signOut });

  return (
    <AuthLayout
      title="Crie a sua senha"
      description="Um administrador viu a sua senha temporária. Troque-a por uma que só você saiba."
    >
      <Form {...passwordForm} actions={<SubmitButton>Salvar e entrar</SubmitButton>}>
        <PasswordFields currentLabel="Senha temporária" />
      </Form>
      <ErrorBanner error={exit.error} />
      <Button variant="link" isPending={exit.isPending} onClick={() => exit.mutate()}>
        Sair
      </Button>
    </AuthLayout>
  );
}
