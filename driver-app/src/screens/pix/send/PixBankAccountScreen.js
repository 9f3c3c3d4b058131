import { FormikProvider, useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Landmark from 'lucide-react-native/icons/landmark';
import { object, string } from 'yup';

import AlertBanner from '../../../components/AlertBanner';
import Button from '../../../components/Button';
import DiscardChangesSheet from '../../../components/DiscardChangesSheet';
import FieldError from '../../../components/FieldError';
import FormikTextField from '../../../components/FormikTextField';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import ScreenLayout from '../../../components/ScreenLayout';
import SelectField from '../../../components/SelectField';
import { maskTaxId } from '../../../utils/masks';
import { usePixLookup } from './usePixLookup';

const ACCOUNT_TYPES = [
  { value: 'checking', label: 'Conta corrente' },
  { value: 'savings', label: 'Poupança' },
  { value: 'payment', label: 'Conta de pagamento' },
];
const INITIAL_VALUES = {
  branch: '',
  accountNumber: '',
  accountType: 'checking',
  name: '',
  document: '',
};

const validationSchema = object({
  branch: string().trim().required('Digite a agência.'),
  accountNumber: string().trim().required('Digite a conta.'),
  name: string().trim().required('Digite o nome de quem vai receber.'),
  document: string().required('Digite o CPF ou o CNPJ.'),
});

export default function PixBankAccountScreen({ navigation, route }) {
  const bank = route.params?.bank;
  const lookup = usePixLookup();
  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema,
    // Validating on blur would clear the server's field errors before they are corrected.
    validateOnBlur: false,
    async onSubmit(values, { setErrors }) {
      if (!bank) return;
      const source = { kind: 'account', ispb: bank.ispb, ...values };
      lookup.startLookup(source, (error) => setErrors(error.fieldErrors ?? {}));
    },
  });

  // On a small phone the invalid field can be out of view.
  const hasFieldErrors = form.submitCount > 0 && (!bank || !form.isValid);
  const footer = (
    <>
      <FieldError message={hasFieldErrors ? 'Confira os campos marcados.' : null} />
      {lookup.error && !lookup.error.fieldErrors && (
        <AlertBanner tone="danger" message={lookup.error.title} />
      )}
      <Button
        label="Continuar"
        trailingIcon={ArrowRight}
        isLoading={lookup.isPending}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout title="Agência e conta" footer={footer}>
      <ListPanel>
        <ListItem
          icon={Landmark}
          overline="Banco"
          title={bank?.name ?? 'Escolher o banco'}
          titleColor={bank ? 'text' : 'accentText'}
          onPress={() => navigation.navigate('PixBanks')}
        />
      </ListPanel>
      <FieldError message={!bank && form.submitCount > 0 ? 'Escolha o banco.' : form.errors.ispb} />
      <FormikProvider value={form}>
        <FormikTextField name="branch" label="Agência, sem o dígito" inputMode="numeric" />
        <FormikTextField
          name="accountNumber"
          label="Conta, com o dígito"
          hint="Se o dígito for uma letra, digite 0."
          inputMode="numeric"
        />
        <SelectField
          label="Tipo de conta"
          options={ACCOUNT_TYPES}
          value={form.values.accountType}
          onChange={(accountType) => form.setFieldValue('accountType', accountType)}
        />
        <FormikTextField
          name="name"
          label="Nome de quem vai receber"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormikTextField
          name="document"
          label="CPF ou CNPJ"
          mask={maskTaxId}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <DiscardChangesSheet hasChanges={form.dirty} />
    </ScreenLayout>
  );
}
