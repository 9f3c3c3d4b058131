import { useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { object, string } from 'yup';

import Button from '../../components/Button';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import TextField from '../../components/TextField';
import { groupCharacters, keepDigits } from '../../utils/masks';
import { PUMP_CODE_PATTERN, usePumpLookup } from './usePump';

const LENGTH_MESSAGE = 'O código da bomba tem 8 números.';

const validationSchema = object({
  pumpCode: string().required(LENGTH_MESSAGE).matches(PUMP_CODE_PATTERN, LENGTH_MESSAGE),
});

export default function PumpCodeScreen() {
  const lookup = usePumpLookup();
  const form = useFormik({
    initialValues: { pumpCode: '' },
    validationSchema,
    onSubmit: async ({ pumpCode }) => lookup.startLookup(keepDigits(pumpCode)),
  });

  function changeCode(text) {
    lookup.reset();
    form.setFieldValue('pumpCode', groupCharacters(keepDigits(text)));
  }

  return (
    <ScreenLayout
      footer={
        <Button
          label="Continuar"
          trailingIcon={ArrowRight}
          isLoading={lookup.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <PageHeading
        title="Digite o código da bomba"
        description="São os 8 números embaixo do QR, no adesivo do Trecho."
      />
      <TextField
        label="Código da bomba"
        placeholder="0000 0000"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        value={form.values.pumpCode}
        error={lookup.error?.title ?? (form.touched.pumpCode && form.errors.pumpCode)}
        onChangeText={changeCode}
        onSubmitEditing={form.submitForm}
      />
    </ScreenLayout>
  );
}
