import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const KIND_TITLES_BY_FORMAT = { qr: { pump: 'Pumps', pix: 'PIX codes' }, itf: { bill: 'Bills' } };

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
      {Object.entries(KIND_TITLES_BY_FORMAT[format]).map(([kind, title]) => (
        <section key={kind}>
          <small>{title}</small>
          {scannables
            .filter((scannable) => scannable.kind === kind)
            .map(({ label, value }) => (
              <button key={value} type="button" onClick={() => scanCode(value)}>
                {label}
              </button>
            ))}
        </section>
      ))}
      <input name="value" aria-label="Another code" placeholder="Another code" required />
      <button>Scan</button>
    </form>,
    document.body,
  );
}
