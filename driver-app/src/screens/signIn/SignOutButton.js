import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import { useSignOut } from '../../hooks/useSignOut';

export default function SignOutButton() {
  const { signOut, hasUnknownPayment } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sair da conta"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Sair da conta?"
        message="Seus dados são apagados deste celular, inclusive o código para abastecer sem sinal. Para entrar de novo, você precisa de internet."
        confirmLabel="Sair"
        cancelLabel="Continuar na conta"
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {hasUnknownPayment && (
          <AlertBanner
            tone="warning"
            title="Há um pagamento processando."
            message="Se sair agora, confira o extrato antes de pagar de novo."
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
