import { FormikProvider, useFormik } from 'formik';

import { changeAddress } from '../../api/profile';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import SaveFooter from '../../components/SaveFooter';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormExit } from '../../hooks/useFormExit';
import { useProfile } from '../../hooks/useProfile';
import { addressSchema, toAddressValues } from '../address/address';
import AddressFields from '../address/AddressFields';

const TITLE = 'Meu endereço';

function AddressForm({ address, updatedAt, onDone }) {
  const { isFinished, finishEditing } = useFormExit(onDone);
  const saving = useApiMutation({
    request: changeAddress,
    refreshesData: true,
    onSuccess: () => finishEditing('Endereço salvo.'),
  });
  const form = useFormik({
    initialValues: toAddressValues(address),
    validationSchema: addressSchema,
    onSubmit: async (values, { setErrors }) =>
      saving.mutate(addressSchema.cast(values), {
        onError: (error) => setErrors(error.fieldErrors ?? {}),
      }),
  });

  const footer = (
    <SaveFooter
      errorMessage={saving.error?.title}
      isSaving={saving.isPending}
      onSave={form.submitForm}
    />
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <ReadOnlyBanner updatedAt={updatedAt} />
      <FormikProvider value={form}>
        <AddressFields />
      </FormikProvider>
      <DiscardChangesSheet hasChanges={form.dirty && !isFinished} />
    </ScreenLayout>
  );
}

export default function ChangeAddressScreen({ navigation }) {
  const profile = useProfile();

  if (!profile.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={profile} />
      </ScreenLayout>
    );
  }
  return (
    <AddressForm
      address={profile.data.address}
      updatedAt={profile.updatedAt}
      onDone={navigation.goBack}
    />
  );
}
