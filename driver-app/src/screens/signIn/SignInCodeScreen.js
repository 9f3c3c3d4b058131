import Toast from 'react-native-toast-message';

import { requestSignInCode, verifySignInCode } from '../../api/auth';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { useServices } from '../../hooks/useServices';
import { SIGN_IN_PIN_ROUTES } from '../../navigation/initialRoutes';
import { getContactKind } from '../contact/contact';
import VerificationCodeForm from '../contact/VerificationCodeForm';

function buildNextRoutes({ nextStep, purpose }) {
  const isStolenPhone = purpose === 'stolenPhone';
  if (nextStep === 'pin') {
    return isStolenPhone ? [...SIGN_IN_PIN_ROUTES, { name: 'StolenPhone' }] : SIGN_IN_PIN_ROUTES;
  }
  const nextRoute = isStolenPhone
    ? { name: 'SignInContact', params: { purpose } }
    : { name: 'Onboarding' };
  return [{ name: 'Welcome' }, nextRoute];
}

export default function SignInCodeScreen({ navigation, route }) {
  const { api, session, stores } = useServices();
  const { contact, purpose } = route.params;

  async function verifyCode(verificationCode) {
    const { token, nextStep } = await verifySignInCode(api, { contact, verificationCode });
    await session.setLimitedToken({ token, nextStep, contact });
    if (nextStep === 'onboarding') {
      stores.onboardingDraft.setState({ [getContactKind(contact)]: contact, pendingContact: null });
      Toast.show({ type: 'info', text1: 'Ainda não existe conta com este contato.' });
    }
    navigation.reset({ routes: buildNextRoutes({ nextStep, purpose }) });
  }

  return (
    <ScreenLayout>
      <PageHeading title="Digite o código" />
      <VerificationCodeForm
        contact={contact}
        verifyCode={verifyCode}
        resendCode={() => requestSignInCode(api, { contact })}
      />
    </ScreenLayout>
  );
}
