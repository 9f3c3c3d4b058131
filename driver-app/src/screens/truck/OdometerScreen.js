import { FormikProvider, useFormik } from 'formik';
import Fuel from 'lucide-react-native/icons/fuel';
import { Keyboard } from 'react-native';

import { deleteOdometerReading, getFillUp, saveOdometerReading } from '../../api/fuelEconomy';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import DestructiveRequestButton from '../../components/DestructiveRequestButton';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import FormikTextField from '../../components/FormikTextField';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import SaveFooter from '../../components/SaveFooter';
import ScreenLayout from '../../components/ScreenLayout';
import ToggleRow from '../../components/ToggleRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormExit } from '../../hooks/useFormExit';
import { formatDate } from '../../utils/dates';
import { formatLitres, formatQuantity } from '../../utils/units';
import { formatKmPerLitre } from './economyText';
import { odometerReadingSchema } from './truckSchemas';

const TITLE = 'Quilometragem';

// The server accepts a reading that it refused with one of these codes once the driver confirms it.
const CONFIRMABLE_ERROR_CODES = ['odometer_out_of_order', 'implausible_fuel_economy'];

function getHint({ previousOdometerKm }) {
  return previousOdometerKm == null
    ? 'O total que o painel marcava ao abastecer.'
    : `Na anotação anterior: ${formatQuantity(previousOdometerKm, 'km')}.`;
}

function OdometerForm({ fillUp, updatedAt, navigation }) {
  const hasReading = fillUp.odometerKm != null;
  const { isFinished, finishEditing } = useFormExit(() => navigation.popTo('FuelEconomy'));

  const saving = useApiMutation({
    request: (api, reading) => saveOdometerReading(api, fillUp.orderId, reading),
    refreshesData: true,
    onSuccess: ({ kmPerLitre }) =>
      finishEditing(
        'Quilometragem salva.',
        kmPerLitre ? `O caminhão fez ${formatKmPerLitre(kmPerLitre)}.` : undefined,
      ),
  });
  const form = useFormik({
    initialValues: {
      odometerKm: String(fillUp.odometerKm ?? ''),
      isFullTank: hasReading ? fillUp.isFullTank : true,
    },
    validationSchema: odometerReadingSchema,
    async onSubmit(values) {
      Keyboard.dismiss();
      saving.mutate(odometerReadingSchema.cast(values));
    },
  });
  const needsConfirmation = CONFIRMABLE_ERROR_CODES.includes(saving.error?.code);

  const footer = (
    <SaveFooter
      errorMessage={needsConfirmation ? null : saving.error?.title}
      isSaving={saving.isPending}
      onSave={form.submitForm}
    />
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <ReadOnlyBanner updatedAt={updatedAt} />
      <ListPanel>
        <ListItem
          icon={Fuel}
          tone="accent"
          title={fillUp.stationName}
          subtitle={`${formatLitres(fillUp.litresMilli)} · ${formatDate(fillUp.settledAt)}`}
        />
      </ListPanel>
      <FormikProvider value={form}>
        <FormikTextField
          name="odometerKm"
          label="Km no painel"
          hint={getHint(fillUp)}
          suffix="km"
          inputMode="numeric"
        />
      </FormikProvider>
      <ListPanel>
        <ToggleRow
          title="Enchi o tanque"
          subtitle="A média é calculada entre dois tanques cheios."
          value={form.values.isFullTank}
          onChange={(isFullTank) => form.setFieldValue('isFullTank', isFullTank)}
        />
      </ListPanel>
      {hasReading && (
        <DestructiveRequestButton
          variant="text"
          label="Apagar anotação"
          message="O abastecimento continua no extrato. Só a quilometragem é apagada."
          confirmLabel="Sim, apagar"
          request={(api) => deleteOdometerReading(api, fillUp.orderId)}
          onSuccess={() => finishEditing('Anotação apagada.')}
        />
      )}
      {needsConfirmation && (
        <ConfirmationSheet
          isVisible
          title={`São mesmo ${formatQuantity(saving.variables.odometerKm, 'km')}?`}
          message={saving.error.title}
          confirmLabel="Sim, está certo"
          cancelLabel="Corrigir"
          onConfirm={() => saving.mutate({ ...saving.variables, isConfirmed: true })}
          onClose={saving.reset}
        />
      )}
      <DiscardChangesSheet hasChanges={form.dirty && !isFinished} />
    </ScreenLayout>
  );
}

export default function OdometerScreen({ navigation, route }) {
  const { orderId } = route.params;
  const query = useApiQuery({
    queryKey: ['fillUp', orderId],
    request: (api) => getFillUp(api, orderId),
    // The form reads its initial values once, so they must not come from an earlier visit.
    gcTime: 0,
  });

  if (!query.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <OdometerForm fillUp={query.data} updatedAt={query.updatedAt} navigation={navigation} />;
}
