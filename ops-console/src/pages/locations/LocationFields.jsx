import { useFormikContext } from 'formik';

import TextField from '../../components/forms/TextField';

/** Map sites copy a position as "-16.4673, -54.6372". */
const COORDINATE_PAIR_PATTERN = /^(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)$/;

export default function LocationFields() {
  const { values, setValues } = useFormikContext();

  function pasteCoordinatePair(event) {
    const match = event.clipboardData.getData('text').trim().match(COORDINATE_PAIR_PATTERN);
    if (!match) return;
    event.preventDefault();
    setValues({ ...values, lat: match[1], lng: match[2] });
  }

  return (
    <>
      <div className="field-row">
        <TextField name="address" label="Endereço (opcional)" />
        <div className="field-row">
          <TextField name="highway" label="Rodovia (opcional)" />
          <TextField name="highwayKm" label="Km (opcional)" inputMode="numeric" />
        </div>
      </div>
      <div className="field-row">
        <TextField name="city" label="Cidade" />
        <TextField name="uf" label="UF" hint="Ex.: MT" />
        <TextField name="lat" label="Latitude" hint="Ex.: -16,4673" onPaste={pasteCoordinatePair} />
        <TextField
          name="lng"
          label="Longitude"
          hint="Ex.: -54,6372"
          onPaste={pasteCoordinatePair}
        />
      </div>
    </>
  );
}
