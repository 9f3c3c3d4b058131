import ScannerLayout from '../../../components/ScannerLayout';
import { useDistinctScans } from '../../../hooks/useDistinctScans';
import { getTransferRouteName, usePixLookup } from './usePixLookup';

export default function PixScannerScreen({ navigation }) {
  const { startLookup, retryLookup, error, isPending } = usePixLookup((params) =>
    navigation.replace(getTransferRouteName(params.lookup), params),
  );
  const handleScan = useDistinctScans((brCode) => startLookup({ kind: 'code', brCode }));
  return (
    <ScannerLayout
      title="Ler QR do Pix"
      instruction="Aponte para o QR de quem vai receber"
      permissionReason="Ela lê o QR do Pix."
      typedLabel="Digitar ou colar"
      isBusy={isPending}
      error={error?.title}
      onRetry={error?.isTransient && retryLookup}
      onScan={handleScan}
      onTypedPress={() => navigation.popTo('PixHome')}
    />
  );
}
