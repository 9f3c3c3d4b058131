import { FormikProvider, useFormik } from 'formik';

import { deleteTruck, saveTruck } from '../../api/truck';
import AppText from '../../components/AppText';
import DestructiveRequestButton from '../../components/DestructiveRequestButton';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import FormikTextField from '../../components/FormikTextField';
import OptionCards from '../../components/OptionCards';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import SaveFooter from '../../components/SaveFooter';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormExit } from '../../hooks/useFormExit';
import { useServices } from '../../hooks/useServices';
import { maskPlate } from '../../utils/masks';
import { DEFAULT_FUEL_TYPE, DIESEL_OPTIONS } from '../fuel/fuelTypes';
import TruckBanner from './TruckBanner';
import { truckSchema } from './truckSchemas';
import { TRUCK_QUERY_KEY, useTruck } from './useTruck';

const TITLE = 'Meu caminhão';

function TruckForm({ truck, updatedAt, navigation }) {
  const { queryClient } = useServices();
  const { isFinished, finishEditing } = useFormExit(() => navigation.goBack());

  function applyChange(newTruck) {
    queryClient.setQueryData(TRUCK_QUERY_KEY, newTruck);
    finishEditing(newTruck ? 'Caminhão salvo.' : 'Caminhão removido.');
  }

  const saving = useApiMutation({
    request: saveTruck,
    refreshesData: true,
    onSuccess: applyChange,
  });
  const form = useFormik({
    initialValues: {
      plate: truck?.plate ?? '',
      tankLitres: String(truck?.tankLitres ?? ''),
      fuelType: truck?.fuelType ?? DEFAULT_FUEL_TYPE,
    },
    enableReinitialize: true,
    validationSchema: truckSchema,
    onSubmit: async (values, { setErrors }) =>
      saving.mutate(truckSchema.cast(values), {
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
      <TruckBanner />
      <FormikProvider value={form}>
        <FormikTextField
          name="tankLitres"
          label="Tamanho do tanque"
          hint="Se tiver mais de um, some todos."
          suffix="litros"
          inputMode="numeric"
        />
        <FormikTextField
          name="plate"
          label="Placa (opcional)"
          placeholder="ABC1D23"
          mask={maskPlate}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormikProvider>
      <AppText variant="label">Diesel de costume</AppText>
      <OptionCards
        label="Diesel de costume"
        options={DIESEL_OPTIONS}
        value={form.values.fuelType}
        onChange={(fuelType) => form.setFieldValue('fuelType', fuelType)}
      />
      {truck && (
        <DestructiveRequestButton
          variant="text"
          label="Remover caminhão"
          message="Seus abastecimentos e o consumo continuam guardados."
          confirmLabel="Sim, remover"
          request={deleteTruck}
          onSuccess={() => applyChange(null)}
        />
      )}
      <DiscardChangesSheet hasChanges={form.dirty && !isFinished} />
    </ScreenLayout>
  );
}

export default function TruckScreen({ navigation }) {
  const query = useTruck();

  if (query.data === undefined) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <TruckForm truck={query.data} updatedAt={query.updatedAt} navigation={navigation} />;
}
