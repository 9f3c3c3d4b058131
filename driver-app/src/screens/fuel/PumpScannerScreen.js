import { useState } from 'react';

import ScannerLayout from '../../components/ScannerLayout';
import { useDistinctScans } from '../../hooks/useDistinctScans';
import { PUMP_CODE_PATTERN, usePumpLookup } from './usePump';

const FOREIGN_CODE_MESSAGE = 'Este QR não é de uma bomba parceira. Procure o adesivo do Trecho.';

export default function PumpScannerScreen({ navigation }) {
  const { startLookup, retryLookup, error, isPending } = usePumpLookup();
  const [isForeignCode, setIsForeignCode] = useState(false);

  const handleScan = useDistinctScans((text) => {
    const pumpCode = text.trim();
    const isPumpCode = PUMP_CODE_PATTERN.test(pumpCode);
    setIsForeignCode(!isPumpCode);
    if (isPumpCode) startLookup(pumpCode);
  });
  return (
    <ScannerLayout
      title="Ler QR da bomba"
      instruction="Aponte para o QR colado na bomba"
      permissionReason="Ela lê o QR colado na bomba."
      isBusy={isPending}
      error={isForeignCode ? FOREIGN_CODE_MESSAGE : error?.title}
      onRetry={!isForeignCode && error?.isTransient && retryLookup}
      onScan={handleScan}
      onTypedPress={() => navigation.navigate('PumpCode')}
    />
  );
}
