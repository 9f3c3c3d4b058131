import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { changePin } from '../../api/profile';
import EmptyState from '../../components/EmptyState';
import ScreenLayout from '../../components/ScreenLayout';
import { usePinAction } from '../../hooks/usePinAction';
import { useProfile } from '../../hooks/useProfile';
import PaymentAlert from '../payment/PaymentAlert';
import PinSheet from '../payment/PinSheet';
import NewPinForm from '../pin/NewPinForm';

function UnknownOutcome({ navigation }) {
  return (
    <EmptyState
      icon={WifiOff}
      title="A resposta não chegou"
      description="Confira as notificações. Se aparecer “Senha alterada”, use a nova. Se não, a antiga continua valendo."
      actionLabel="Ver notificações"
      onActionPress={() => navigation.replace('Notifications')}
    />
  );
}

function Restriction({ restriction: { cause, title, message }, navigation }) {
  const heading = title.replace(/\.$/, '');
  if (cause !== 'pin_locked') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={heading}
        description="Você troca a senha assim que a conexão voltar."
      />
    );
  }
  return (
    <EmptyState
      icon={Lock}
      title={heading}
      description={message}
      actionLabel="Recuperar senha"
      onActionPress={() => navigation.replace('PinRecovery')}
    />
  );
}

export default function ChangePinScreen({ navigation }) {
  const birthDate = useProfile().data?.birthDate;
  const [newPin, setNewPin] = useState(null);
  const change = usePinAction({
    description: 'Para confirmar a troca',
    request: (api, { pin }) => changePin(api, { pin, newPin }),
    onSuccess() {
      Toast.show({ type: 'success', text1: 'Senha alterada.' });
      navigation.goBack();
    },
  });

  function requestCurrentPin(pin) {
    setNewPin(pin);
    change.requestPin();
  }

  function renderContent() {
    if (change.error?.isOutcomeUnknown) {
      return <UnknownOutcome navigation={navigation} />;
    }
    if (change.restriction) {
      return <Restriction restriction={change.restriction} navigation={navigation} />;
    }
    return (
      <>
        <PaymentAlert payment={change} />
        <NewPinForm title="Crie a senha nova" birthDate={birthDate} onSubmit={requestCurrentPin} />
      </>
    );
  }

  return (
    <ScreenLayout>
      {renderContent()}
      <PinSheet {...change.pinSheetProps} title="Digite a senha atual" />
    </ScreenLayout>
  );
}
