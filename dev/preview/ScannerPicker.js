import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const SCANNABLE_KINDS = { qr: ['pump', 'pix'], itf: ['bill'] };

/** A panel beside the app that chooses what the camera reads. */
export default function ScannerPicker({ format, onScan, sandboxUrl }) {
  const [scannables, setScannables] = useState([]);
  const isFocused = useIsFocused();

  useEffect(() => {
    fetch(`${sandboxUrl}/control/scannables`)
      .then((response) => response.json())
      .then(({ items }) => setScannables(items));
  }, [sandboxUrl]);

  // A camera reports a code on every frame, and the boleto scanner needs two identical reads.
  function scanCode(value) {
    onScan(value);
    if (format === 'itf') onScan(value);
  }

  if (!isFocused) {
    return null;
  }
  return createPortal(
    <form className="scanner-picker" lang="en" action={(form) => scanCode(form.get('value'))}>
      <strong>Point the camera at</strong>
      {scannables
        .filter(({ kind }) => SCANNABLE_KINDS[format].includes(kind))
        .map(({ label, value }) => (
          <button key={value} type="button" onClick={() => scanCode(value)}>
            {label}
          </button>
        ))}
      <input name="value" aria-label="Another code" placeholder="Another code" required />
      <button>Scan</button>
    </form>,
    document.body,
  );
}
