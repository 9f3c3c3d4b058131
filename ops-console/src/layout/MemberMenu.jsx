import { KeyRound, LogOut } from 'lucide-react';
import { useState } from 'react';

import PasswordFields from '../auth/PasswordFields';
import { passwordForm } from '../auth/passwordForm';
import Button from '../components/Button';
import DiscardDialog from '../components/DiscardDialog';
import FormDialogButton from '../components/forms/FormDialogButton';
import { useSession } from '../hooks/useSession';
import { useToast } from '../hooks/useToast';
import { hasUnsavedChanges } from '../hooks/useUnsavedChanges';
import { ROLE_LABELS } from '../labels/accounts';

export default function MemberMenu() {
  const { member, endSession } = useSession();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut() {
    setIsConfirming(false);
    endSession().catch((error) => showToast(`Você ainda não saiu. ${error.title}`, 'danger'));
  }

  return (
    <div className="sidebar-section">
      <p>
        <strong>{member.name}</strong>
        <small>{ROLE_LABELS[member.role]}</small>
      </p>
      <FormDialogButton
        button={{ label: 'Trocar senha', icon: KeyRound }}
        title="Trocar senha"
        description="As suas sessões em outros navegadores serão encerradas."
        submitLabel="Salvar senha"
        successMessage="Senha trocada."
        form={passwordForm}
      >
        <PasswordFields currentLabel="Senha atual" />
      </FormDialogButton>
      <Button
        icon={LogOut}
        onClick={() => (hasUnsavedChanges() ? setIsConfirming(true) : signOut())}
      >
        Sair
      </Button>
      {isConfirming && <DiscardDialog onDiscard={signOut} onClose={() => setIsConfirming(false)} />}
    </div>
  );
}
