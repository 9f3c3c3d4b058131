import { useNavigation } from '@react-navigation/native';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { requestSignInCode, verifySignInCode } from '../../api/auth';
import { requestContactCode, verifyContactCode } from '../../api/contacts';
import { useServices } from '../../hooks/useServices';
import { SIGN_IN_PIN_ROUTES } from '../../navigation/initialRoutes';

/**
 * Verifies a contact of `kind`. The phone's code is a sign-in: it opens the session, or leads to
 * the PIN if the number already has an account. The e-mail is then proved for that session.
 */
export function useContactVerification(kind) {
  const { api, session, stores } = useServices();
  const navigation = useNavigation();
  const verifiedContacts = useStore(stores.session, (state) => state.verifiedContacts);

  async function verifyPhone(contact, verificationCode) {
    const { token, nextStep } = await verifySignInCode(api, { contact, verificationCode });
    await session.setLimitedToken({ token, nextStep, contact });
    if (nextStep === 'pin') {
      Toast.show({ type: 'info', text1: 'Este celular já tem conta. Digite sua senha.' });
      navigation.reset({ routes: SIGN_IN_PIN_ROUTES });
    }
  }

  async function verifyEmail(contact, verificationCode) {
    await verifyContactCode(api, { contact, verificationCode });
    await stores.session.setState({ verifiedContacts: [...verifiedContacts, contact] });
  }

  const requestCode = kind === 'phone' ? requestSignInCode : requestContactCode;
  return {
    isVerified: (contact) => verifiedContacts.includes(contact),
    requestCode: (contact) => requestCode(api, { contact }),
    verifyCode: kind === 'phone' ? verifyPhone : verifyEmail,
  };
}
