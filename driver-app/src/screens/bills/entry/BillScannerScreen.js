import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import ScannerLayout from '../../../components/ScannerLayout';
import { useDevice } from '../../../hooks/useDevice';
import { useDistinctScans } from '../../../hooks/useDistinctScans';
import { usePermission } from '../../../hooks/usePermission';
import { getReviewRouteName, useBillLookup } from '../useBillLookup';

const BARCODE_PATTERN = /^\d{44}$/;

/** A boleto's barcode is too long to resolve across a portrait frame. */
function useLandscapeWhileScanning() {
  const { display } = useDevice();
  const isGranted = usePermission('camera').status === 'granted';
  useFocusEffect(
    useCallback(() => (isGranted ? display.lockLandscape() : undefined), [display, isGranted]),
  );
}

export default function BillScannerScreen({ navigation }) {
  const { startLookup, retryLookup, error, isPending } = useBillLookup((lookup) =>
    navigation.replace(getReviewRouteName(lookup), { lookup }),
  );
  const previousRead = useRef(null);
  const submitBarcode = useDistinctScans(startLookup);
  useLandscapeWhileScanning();

  // Cameras misread this symbology, so a barcode counts after two identical reads in a row.
  function handleScan(barcode) {
    if (!BARCODE_PATTERN.test(barcode)) return;
    if (barcode === previousRead.current) submitBarcode(barcode);
    previousRead.current = barcode;
  }

  return (
    <ScannerLayout
      format="itf"
      title="Ler código de barras"
      instruction="Enquadre todas as barras"
      permissionReason="Ela lê o código de barras do boleto."
      typedLabel="Digitar ou colar"
      isBusy={isPending}
      error={error?.title}
      onRetry={error?.isTransient && retryLookup}
      onScan={handleScan}
      onTypedPress={() => navigation.popTo('BillHome')}
    />
  );
}
