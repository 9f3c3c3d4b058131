import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import Button from '../../components/Button';
import ScannerLayout from '../../components/ScannerLayout';
import { useDevice } from '../../hooks/useDevice';
import { PUMP_CODE_PATTERN, usePumpLookup } from './usePump';

const FOREIGN_CODE_MESSAGE = 'Este QR não é de uma bomba parceira. Procure o adesivo do Trecho.';

export default function PumpScannerScreen({ navigation }) {
  const { haptics } = useDevice();
  const lookup = usePumpLookup();
  const [isForeignCode, setIsForeignCode] = useState(false);
  // The camera reports a code on every frame. Each is handled once for each visit to the screen.
  const lastScannedText = useRef(null);

  useFocusEffect(
    useCallback(() => {
      lastScannedText.current = null;
    }, []),
  );

  function handleScan(text) {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    const pumpCode = text.trim();
    const isPumpCode = PUMP_CODE_PATTERN.test(pumpCode);
    setIsForeignCode(!isPumpCode);
    haptics.playTap();
    if (isPumpCode) lookup.findPump(pumpCode);
  }

  const canRetry = !isForeignCode && (lookup.error?.isNetworkError || lookup.error?.isServerError);
  return (
    <ScannerLayout
      title="Ler QR da bomba"
      instruction="Aponte para o QR colado na bomba"
      permissionReason="Ela lê o QR colado na bomba."
      isBusy={lookup.isPending}
      error={isForeignCode ? FOREIGN_CODE_MESSAGE : lookup.error?.title}
      footer={
        canRetry && (
          <Button label="Tentar de novo" onPress={() => lookup.findPump(lookup.variables)} />
        )
      }
      onScan={handleScan}
      onTypedPress={() => navigation.navigate('PumpCode')}
    />
  );
}
