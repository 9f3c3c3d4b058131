import TextField from '../../components/forms/TextField';
import LocationFields from '../locations/LocationFields';

export default function StationFields() {
  return (
    <>
      <div className="field-row">
        <TextField name="name" label="Nome" />
        <TextField name="cnpj" label="CNPJ" />
      </div>
      <LocationFields />
    </>
  );
}
