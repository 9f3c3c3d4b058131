import { FormikProvider, useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { object } from 'yup';

import { requestContactCode } from '../../api/contacts';
import Button from '../../components/Button';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { usePinRestriction } from '../../hooks/usePaymentRestriction';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { formatContact } from '../contact/contact';
import ContactField from '../contact/ContactField';
import { ignoreResendRefusal } from '../contact/resendDelay';
import PaymentAlert from '../payment/PaymentAlert';
import { CONTACT_KINDS } from './contactKinds';

export default function NewContactForm({ kind, initialContact, onCodeSent }) {
  const { api } = useServices();
  const currentContact = formatContact(useProfile().data?.[kind] ?? '');
  const restriction = usePinRestriction();
  const { noun, schema } = CONTACT_KINDS[kind];

  async function requestCode(values, { setFieldError }) {
    const contact = formatContact(values.contact);
    if (contact === currentContact) {
      setFieldError('contact', `Este já é o ${noun} da sua conta.`);
      return;
    }
    try {
      await requestContactCode(api, { contact }).catch(ignoreResendRefusal);
      onCodeSent(contact);
    } catch (error) {
      setFieldError('contact', error.title);
    }
  }

  const form = useFormik({
    initialValues: { contact: initialContact },
    validationSchema: object({ contact: schema }),
    onSubmit: requestCode,
  });

  const footer = (
    <>
      <PaymentAlert payment={{ restriction }} />
      <Button
        label="Receber código"
        trailingIcon={ArrowRight}
        isDisabled={restriction !== null}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <PageHeading
        title={`Qual é o ${noun} novo?`}
        description="Vamos enviar um código para ele. Depois, você confirma com sua senha."
      />
      <FormikProvider value={form}>
        <ContactField
          name="contact"
          kind={kind}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </ScreenLayout>
  );
}
