import { useRef } from 'react';

import Button from '../../../components/Button';
import ScannerLayout from '../../../components/ScannerLayout';
import { useDevice } from '../../../hooks/useDevice';
import { getTransferRouteName, usePixLookup } from './usePixLookup';

const TRANSIENT_ERROR_CODES = ['gateway_unavailable', 'rate_limited'];

export default function PixScannerScreen({ navigation }) {
  const { haptics } = useDevice();
  const { start, error, isPending, source } = usePixLookup((params) =>
    navigation.replace(getTransferRouteName(params.lookup), params),
  );
  // The camera reports a code on every frame, and lookups are rate limited.
  const lastScannedCode = useRef(null);

  function handleScan(brCode) {
    if (brCode === lastScannedCode.current) return;
    lastScannedCode.current = brCode;
    haptics.playTap();
    start({ kind: 'code', brCode });
  }

  const canRetry = error?.isOutcomeUnknown || TRANSIENT_ERROR_CODES.includes(error?.code);
  return (
    <ScannerLayout
      title="Ler QR do Pix"
      instruction="Aponte para o QR de quem vai receber"
      permissionReason="Ela lê o QR do Pix."
      typedLabel="Digitar ou colar"
      isBusy={isPending}
      error={error?.title}
      footer={canRetry && <Button label="Tentar de novo" onPress={() => start(source)} />}
      onScan={handleScan}
      onTypedPress={() => navigation.popTo('PixHome')}
    />
  );
}
