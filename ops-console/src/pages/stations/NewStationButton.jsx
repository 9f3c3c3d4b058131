import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { string } from 'yup';

import { createStation } from '../../api/stations';
import AmountField from '../../components/forms/AmountField';
import FormDialogButton from '../../components/forms/FormDialogButton';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { getLocationValues, LOCATION_NUMBER_FORMATS } from '../locations/locationForm';
import ApiKeyDialog from './ApiKeyDialog';
import StationFields from './StationFields';
import { CASHBACK_RATE_OPTIONS, PRICE_NUMBER_FORMATS, stationSchema } from './stationForm';

const form = {
  initialValues: {
    ...getLocationValues(),
    cnpj: '',
    dieselS10Cents: '',
    dieselS500Cents: '',
    cashbackCentsPerLitre: '0',
    pumpCount: '',
  },
  schema: stationSchema.shape({
    pumpCount: string()
      .trim()
      .matches(/^\d{0,2}$/, 'De 0 a 99.'),
  }),
  numberFormats: { ...LOCATION_NUMBER_FORMATS, ...PRICE_NUMBER_FORMATS },
  onSubmit: (values) =>
    createStation({
      ...values,
      cashbackCentsPerLitre: Number(values.cashbackCentsPerLitre),
      pumpCount: Number(values.pumpCount),
    }),
};

export default function NewStationButton() {
  const navigate = useNavigate();
  const [createdStation, setCreatedStation] = useState(null);
  const openStation = (station) => navigate(`/stations/${station.id}`);

  return (
    <>
      <FormDialogButton
        button={{ label: 'Novo posto', variant: 'primary', icon: Plus }}
        title="Novo posto"
        description="Ele aparece no aplicativo quando tiver os dois preços e uma chave de acesso."
        submitLabel="Cadastrar posto"
        successMessage="Posto cadastrado."
        isWide
        form={form}
        onSuccess={(station) =>
          station.apiKey ? setCreatedStation(station) : openStation(station)
        }
      >
        <StationFields />
        <div className="field-row">
          <AmountField name="dieselS10Cents" label="S10 (opcional)" />
          <AmountField name="dieselS500Cents" label="S500 (opcional)" />
          <SelectField
            name="cashbackCentsPerLitre"
            label="Cashback por litro"
            options={CASHBACK_RATE_OPTIONS}
          />
          <TextField
            name="pumpCount"
            label="Bombas (opcional)"
            hint="Quantas são"
            inputMode="numeric"
          />
        </div>
      </FormDialogButton>
      {createdStation && (
        <ApiKeyDialog apiKey={createdStation.apiKey} onClose={() => openStation(createdStation)} />
      )}
    </>
  );
}
