import { FormikProvider } from 'formik';
import Eye from 'lucide-react-native/icons/eye';

import AlertBanner from '../../../components/AlertBanner';
import Button from '../../../components/Button';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import PageHeading from '../../../components/PageHeading';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { useProfile } from '../../../hooks/useProfile';
import { useStepBack } from '../../../hooks/useStepBack';
import { maskCpf } from '../../../utils/masks';
import ContactField from '../../contact/ContactField';
import VerificationCodeForm from '../../contact/VerificationCodeForm';
import { KEY_TYPES } from './keyTypes';
import { useKeyForm } from './useKeyForm';
import { usePixKeys } from './usePixKeys';

const TITLE = 'Nova chave Pix';
const CONSENT_TEXT =
  'Quem usar esta chave vê seu nome completo, parte do seu CPF e que sua conta é do Trecho.';
const CONTACT_CONSENT_TEXT = 'Outras pessoas também podem saber que este contato é uma chave Pix.';

function listAvailableTypes(keys) {
  return Object.entries(KEY_TYPES)
    .filter(([value, { isContact }]) => isContact || !keys.some((key) => key.keyType === value))
    .map(([value, { label, shortLabel = label }]) => ({ value, label: shortLabel }));
}

function KeyField({ keyType, cpf }) {
  if (keyType === 'cpf') return <TextField label="Seu CPF" value={maskCpf(cpf)} editable={false} />;
  if (keyType === 'random') {
    return (
      <ListPanel>
        <ListItem
          icon={KEY_TYPES.random.icon}
          title="Criamos um código para você"
          subtitle="Para receber sem passar CPF, celular ou e-mail"
        />
      </ListPanel>
    );
  }
  return <ContactField key={keyType} kind={keyType} name={keyType} />;
}

function NewKeyForm({ profile, keys }) {
  const { form, verification, cancelVerification } = useKeyForm(profile, keys);
  const { keyType } = form.values;
  useStepBack(verification !== null, cancelVerification);

  if (verification) {
    return (
      <ScreenLayout title={TITLE}>
        <PageHeading title="Confirme que é seu" />
        <VerificationCodeForm {...verification} />
      </ScreenLayout>
    );
  }

  const footer = (
    <Button label="Aceitar e cadastrar" isLoading={form.isSubmitting} onPress={form.submitForm} />
  );
  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <PageHeading title="Escolha a chave" />
      <SegmentedControl
        label="Tipo de chave"
        options={listAvailableTypes(keys)}
        value={keyType}
        onChange={(value) => form.resetForm({ values: { ...form.values, keyType: value } })}
      />
      <FormikProvider value={form}>
        <KeyField keyType={keyType} cpf={profile.cpf} />
      </FormikProvider>
      {form.status && <AlertBanner tone="danger" message={form.status.title} />}
      <AlertBanner
        icon={Eye}
        message={
          KEY_TYPES[keyType].isContact ? `${CONSENT_TEXT} ${CONTACT_CONSENT_TEXT}` : CONSENT_TEXT
        }
      />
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
