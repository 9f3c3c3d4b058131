import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { requestContactCode, verifyContactCode } from '../../api/contacts';
import { changeContact } from '../../api/profile';
import AlertBanner from '../../components/AlertBanner';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { usePinAction } from '../../hooks/usePinAction';
import { useServices } from '../../hooks/useServices';
import { useStepBack } from '../../hooks/useStepBack';
import { capitaliseText } from '../../utils/text';
import VerificationCodeForm from '../contact/VerificationCodeForm';
import PinActionFooter from '../payment/PinActionFooter';
import { CONTACT_KINDS } from './contactKinds';
import NewContactForm from './NewContactForm';

function CodeStep({ contact, onVerified }) {
  const { api } = useServices();

  async function verifyCode(verificationCode) {
    await verifyContactCode(api, { contact, verificationCode });
    onVerified();
  }

  return (
    <ScreenLayout>
      <PageHeading title="Digite o código" />
      <VerificationCodeForm
        contact={contact}
        verifyCode={verifyCode}
        resendCode={() => requestContactCode(api, { contact })}
      />
    </ScreenLayout>
  );
}

function ConfirmationStep({ kind, contact, onDone }) {
  const { noun, icon } = CONTACT_KINDS[kind];
  const change = usePinAction({
    description: `Para trocar o ${noun} da conta`,
    request: (api, { pin }) => changeContact(api, { contact, pin }),
    onSuccess() {
      Toast.show({ type: 'success', text1: `${capitaliseText(noun)} alterado.` });
      onDone();
    },
  });

  return (
    <ScreenLayout footer={<PinActionFooter action={change} label={`Trocar ${noun}`} />}>
      <PageHeading
        title="Confirme a troca"
        description={`O ${noun} antigo deixa de valer para entrar na conta.`}
      />
      <ListPanel>
        <ListItem icon={icon} tone="accent" overline={`Novo ${noun}`} title={contact} />
      </ListPanel>
      <AlertBanner
        message={`Se o ${noun} antigo é uma chave Pix, ela continua valendo até você remover em Chaves Pix.`}
      />
    </ScreenLayout>
  );
}

export default function ChangeContactScreen({ navigation, route }) {
  const { kind } = route.params;
  const [contact, setContact] = useState('');
  const [step, setStep] = useState('contact');
  useStepBack(step === 'code', () => setStep('contact'));

  function openCodeStep(newContact) {
    setContact(newContact);
    setStep('code');
  }

  if (step === 'contact') {
    return <NewContactForm kind={kind} initialContact={contact} onCodeSent={openCodeStep} />;
  }
  if (step === 'code') {
    return <CodeStep contact={contact} onVerified={() => setStep('confirmation')} />;
  }
  return <ConfirmationStep kind={kind} contact={contact} onDone={navigation.goBack} />;
}
