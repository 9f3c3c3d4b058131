import { FormikProvider } from 'formik';
import Eye from 'lucide-react-native/icons/eye';

import AlertBanner from '../../../components/AlertBanner';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import OptionCards from '../../../components/OptionCards';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import { useProfile } from '../../../hooks/useProfile';
import { maskCpf } from '../../../utils/masks';
import ContactField from '../../signIn/ContactField';
import VerificationCodeForm from '../../signIn/VerificationCodeForm';
import { KEY_TYPES } from './keyTypes';
import { useKeyForm } from './useKeyForm';
import { usePixKeys } from './usePixKeys';

const TITLE = 'Nova chave Pix';
const CONSENT_TEXT =
  'Quem usar esta chave vê seu nome completo, parte do seu CPF e que sua conta é do Trecho.';
const CONTACT_CONSENT_TEXT = 'Outras pessoas também podem saber que este contato é uma chave Pix.';

function buildOptions(profile, keys) {
  const descriptions = { cpf: maskCpf(profile.cpf), random: 'Para receber sem passar seus dados' };
  return Object.entries(KEY_TYPES).map(([value, { label, isContact }]) => {
    const isDisabled = !isContact && keys.some(({ keyType }) => keyType === value);
    const description = isDisabled ? 'Você já tem esta chave' : descriptions[value];
    return { value, label, description, isDisabled };
  });
}

function NewKeyForm({ profile, keys }) {
  const { form, verification, cancelVerification } = useKeyForm(profile, keys);
  const { keyType } = form.values;
  const { isContact } = KEY_TYPES[keyType];

  const footer = (
    <>
      {form.status && <AlertBanner tone="danger" message={form.status.title} />}
      <Button label="Aceitar e cadastrar" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <OptionCards
        isVertical
        label="Tipo de chave"
        options={buildOptions(profile, keys)}
        value={keyType}
        onChange={(value) => form.resetForm({ values: { ...form.values, keyType: value } })}
      />
      <FormikProvider value={form}>
        {isContact && <ContactField key={keyType} kind={keyType} name={keyType} />}
      </FormikProvider>
      <AlertBanner
        icon={Eye}
        message={isContact ? `${CONSENT_TEXT} ${CONTACT_CONSENT_TEXT}` : CONSENT_TEXT}
      />
      {verification && (
        <BottomSheet isVisible title="Confirme que é seu" onClose={cancelVerification}>
          <VerificationCodeForm {...verification} />
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}

export default function PixNewKeyScreen() {
  const profileQuery = useProfile();
  const keysQuery = usePixKeys();
  if (profileQuery.data && keysQuery.keys) {
    return <NewKeyForm profile={profileQuery.data} keys={keysQuery.keys} />;
  }
  return (
    <ScreenLayout title={TITLE}>
      <QueryFallback query={profileQuery.data ? keysQuery : profileQuery} />
    </ScreenLayout>
  );
}
