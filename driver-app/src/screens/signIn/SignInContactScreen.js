import { FormikProvider, useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Toast from 'react-native-toast-message';
import { object } from 'yup';

import { requestSignInCode } from '../../api/auth';
import Button from '../../components/Button';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import Spacer from '../../components/Spacer';
import { useServices } from '../../hooks/useServices';
import { contactSchema, formatContact } from '../contact/contact';
import ContactField from '../contact/ContactField';
import { ignoreResendRefusal } from '../contact/resendDelay';

const validationSchema = object({ contact: contactSchema });

const HEADINGS = {
  signIn: {
    title: 'Entre na sua conta',
    description: 'Vamos enviar um código para o celular ou o e-mail do seu cadastro.',
  },
  stolenPhone: {
    title: 'Proteja sua conta',
    description: 'Primeiro, confirme que é você. Sem o chip, use o e-mail do seu cadastro.',
  },
};

export default function SignInContactScreen({ navigation, route }) {
  const { api } = useServices();
  const purpose = route.params?.purpose ?? 'signIn';

  async function requestCode(values, { setFieldError }) {
    const contact = formatContact(values.contact);
    try {
      await requestSignInCode(api, { contact }).catch(ignoreResendRefusal);
      navigation.navigate('SignInCode', { contact, purpose });
    } catch (error) {
      if (error.isNetworkError || error.isServerError) {
        Toast.show({ type: 'error', text1: error.title });
      } else {
        setFieldError('contact', error.fieldErrors?.contact ?? error.title);
      }
    }
  }

  const form = useFormik({
    initialValues: { contact: '' },
    validationSchema,
    onSubmit: requestCode,
  });

  const footer = (
    <Button
      label="Receber código"
      trailingIcon={ArrowRight}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <ScreenLayout footer={footer}>
      <PageHeading {...HEADINGS[purpose]} />
      <FormikProvider value={form}>
        <ContactField
          name="contact"
          autoFocus={navigation.isFocused()}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <Spacer />
      {purpose === 'signIn' && (
        <Button
          variant="text"
          label="Celular perdido ou roubado"
          onPress={() => navigation.setParams({ purpose: 'stolenPhone' })}
        />
      )}
    </ScreenLayout>
  );
}
