import { createAtm, updateAtm } from '../../api/atms';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonField from '../../components/forms/ReasonField';
import TextField from '../../components/forms/TextField';
import LocationFields from '../locations/LocationFields';
import {
  getLocationValues,
  LOCATION_NUMBER_FORMATS,
  locationSchema,
} from '../locations/locationForm';

/** Edits `atm`, or creates one without it. */
export default function AtmFormButton({ atm, button }) {
  return (
    <FormDialogButton
      button={button}
      title={atm ? 'Editar caixa' : 'Novo caixa'}
      description="O aplicativo ordena os caixas pela distância até a latitude e a longitude."
      submitLabel="Salvar caixa"
      successMessage="Caixa salvo."
      isWide
      form={{
        initialValues: { ...getLocationValues(atm), reason: '' },
        schema: locationSchema,
        numberFormats: LOCATION_NUMBER_FORMATS,
        onSubmit: (values) => (atm ? updateAtm(atm.id, values) : createAtm(values)),
      }}
    >
      <TextField name="name" label="Nome" />
      <LocationFields />
      {atm && <ReasonField isOptional />}
    </FormDialogButton>
  );
}
