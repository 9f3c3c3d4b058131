import { object } from 'yup';

import AlertBanner from '../../components/AlertBanner';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { emailSchema, formatContact, phoneSchema } from '../contact/contact';
import ContactField from '../contact/ContactField';
import { ignoreResendRefusal } from '../contact/resendDelay';
import VerificationCodeForm from '../contact/VerificationCodeForm';
import FormStepLayout from './FormStepLayout';
import PrivacyNote from './PrivacyNote';
import { useContactVerification } from './useContactVerification';
import { useStepForm } from './useStepForm';

const CONTACT_KINDS = {
  phone: {
    validationSchema: object({ phone: phoneSchema }),
    title: 'Qual é o seu celular?',
    description: 'Abrir a conta leva uns 3 minutos. Tenha a CNH ou o RG à mão.',
    note: 'É com ele que você entra na conta.',
    codeTitle: 'Confirme seu celular',
  },
  email: {
    validationSchema: object({ email: emailSchema }),
    title: 'Qual é o seu e-mail?',
    description: 'Use um que você consegue abrir agora. Vamos enviar um código.',
    note: 'Com ele você entra mesmo se perder o chip.',
    codeTitle: 'Confirme seu e-mail',
  },
};

function ContactForm({ kind, header, draft, fieldErrors, onChange, onDone }) {
  const { validationSchema, title, description, note } = CONTACT_KINDS[kind];
  const { isVerified, requestCode } = useContactVerification(kind);

  async function submitContact(values, { setFieldError, setStatus }) {
    const contact = formatContact(values[kind]);
    if (isVerified(contact)) {
      onDone();
      return;
    }
    setStatus(null);
    try {
      await requestCode(contact).catch(ignoreResendRefusal);
      onChange({ [kind]: contact, pendingContact: contact });
    } catch (error) {
      if (error.fieldErrors) {
        setFieldError(kind, error.title);
      } else {
        setStatus(error.title);
      }
    }
  }

  const form = useStepForm({
    initialValues: { [kind]: draft[kind] },
    validationSchema,
    fieldErrors,
    onChange,
    onSubmit: submitContact,
  });
  const isCodeNeeded = !isVerified(formatContact(form.values[kind]));

  return (
    <FormStepLayout
      form={form}
      header={header}
      title={title}
      description={description}
      submitLabel={isCodeNeeded ? 'Receber código' : 'Continuar'}
    >
      <ContactField
        name={kind}
        kind={kind}
        hint={isCodeNeeded ? undefined : 'Já confirmado.'}
        autoFocus={draft[kind] === ''}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      {form.status && <AlertBanner tone="danger" message={form.status} />}
      <PrivacyNote message={note} />
    </FormStepLayout>
  );
}

function ContactCodeForm({ kind, header, draft: { pendingContact }, onDone }) {
  const { requestCode, verifyCode } = useContactVerification(kind);

  async function submitCode(verificationCode) {
    await verifyCode(pendingContact, verificationCode);
    onDone();
  }

  return (
    <ScreenLayout header={header}>
      <PageHeading title={CONTACT_KINDS[kind].codeTitle} />
      <VerificationCodeForm
        contact={pendingContact}
        verifyCode={submitCode}
        resendCode={() => requestCode(pendingContact)}
      />
    </ScreenLayout>
  );
}

/** Takes a contact and then its code. `stepName` is the contact's kind: `phone` or `email`. */
export default function ContactStep({ stepName, isAwaitingCode, ...stepProps }) {
  const Form = isAwaitingCode ? ContactCodeForm : ContactForm;
  return <Form kind={stepName} {...stepProps} />;
}
