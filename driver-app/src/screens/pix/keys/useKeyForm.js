import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import Toast from 'react-native-toast-message';
import { lazy, object } from 'yup';

import { requestContactCode, verifyContactCode } from '../../../api/contacts';
import { registerPixKey } from '../../../api/pixKeys';
import { useServices } from '../../../hooks/useServices';
import { emailSchema, formatContact, phoneSchema } from '../../contact/contact';
import { ignoreResendRefusal } from '../../contact/resendDelay';

const CONTACT_FIELDS = { phone: { phone: phoneSchema }, email: { email: emailSchema } };
const validationSchema = lazy(({ keyType }) => object(CONTACT_FIELDS[keyType]));

/** Suggests those of the driver's own identifiers that are not keys yet. */
function buildInitialValues(profile, keys) {
  const isUnused = (keyType) => !keys.some(({ value }) => value === profile[keyType]);
  const suggestContact = (keyType) => (isUnused(keyType) ? formatContact(profile[keyType]) : '');
  return {
    keyType: ['cpf', 'phone', 'email'].find(isUnused) ?? 'phone',
    phone: suggestContact('phone'),
    email: suggestContact('email'),
  };
}

/**
 * The form of a new key. Its `status` is the server's refusal. While a contact needs its code,
 * `verification` holds the props of a `VerificationCodeForm`.
 */
export function useKeyForm(profile, keys) {
  const { api, device, sync } = useServices();
  const navigation = useNavigation();
  const [contact, setContact] = useState(null);

  async function registerKey(keyType, value) {
    try {
      await registerPixKey(api, { keyType, value });
    } catch (error) {
      if (error.code !== 'contact_not_verified') throw error;
      await requestContactCode(api, { contact: value }).catch(ignoreResendRefusal);
      setContact(value);
      return;
    }
    await sync.refreshData();
    device.haptics.playSuccess();
    Toast.show({ type: 'success', text1: 'Chave cadastrada.' });
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useFormik({
    initialValues: buildInitialValues(profile, keys),
    validationSchema,
    async onSubmit({ keyType, ...contacts }, { setStatus }) {
      setStatus(null);
      await registerKey(keyType, contacts[keyType]).catch(setStatus);
    },
  });

  const verification = contact && {
    contact,
    resendCode: () => requestContactCode(api, { contact }),
    async verifyCode(verificationCode) {
      await verifyContactCode(api, { contact, verificationCode });
      setContact(null);
      await form.submitForm();
    },
  };
  return { form, verification, cancelVerification: () => setContact(null) };
}
