import { Pencil } from 'lucide-react';

import { activateStation, deactivateStation, updateStation } from '../../api/stations';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import ReasonField from '../../components/forms/ReasonField';
import { formatStationCnpj } from '../../labels/fields';
import { getLocationValues, LOCATION_NUMBER_FORMATS } from '../locations/locationForm';
import StationFields from './StationFields';
import { stationSchema } from './stationForm';

export default function StationActions({ station }) {
  return (
    <>
      {station.isEnabled && (
        <ReasonDialogButton
          button={{ label: 'Desativar…', variant: 'caution' }}
          title="Desativar posto"
          description="Ele some do aplicativo e não recebe pedidos novos. Os pedidos abertos seguem até o fim."
          submitLabel="Desativar posto"
          successMessage="Posto desativado."
          isDestructive
          onSubmit={(reason) => deactivateStation(station.id, reason)}
        />
      )}
      {!station.isEnabled && (
        <ReasonDialogButton
          button={{ label: 'Reativar…' }}
          title="Reativar posto"
          description="Ele volta ao aplicativo se tiver os dois preços e uma chave de acesso."
          submitLabel="Reativar posto"
          successMessage="Posto reativado."
          onSubmit={(reason) => activateStation(station.id, reason)}
        />
      )}
      <FormDialogButton
        button={{ label: 'Editar', icon: Pencil }}
        title="Editar posto"
        description="O aplicativo ordena os postos pela distância até a latitude e a longitude."
        submitLabel="Salvar posto"
        successMessage="Posto salvo."
        isWide
        form={{
          initialValues: {
            ...getLocationValues(station),
            cnpj: formatStationCnpj(station.cnpj),
            reason: '',
          },
          schema: stationSchema,
          numberFormats: LOCATION_NUMBER_FORMATS,
          onSubmit: (values) => updateStation(station.id, values),
        }}
      >
        <StationFields />
        <ReasonField isOptional />
      </FormDialogButton>
    </>
  );
}
