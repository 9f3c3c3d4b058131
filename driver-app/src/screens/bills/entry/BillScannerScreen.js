import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import Button from '../../../components/Button';
import ScannerLayout from '../../../components/ScannerLayout';
import { useDevice } from '../../../hooks/useDevice';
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
  const { haptics } = useDevice();
  const { start, retry, error, isPending } = useBillLookup((lookup) =>
    navigation.replace(getReviewRouteName(lookup), { lookup }),
  );
  const previousRead = useRef(null);
  const submittedBarcode = useRef(null);
  useLandscapeWhileScanning();

  // Cameras misread this symbology, so a barcode counts after two identical reads in a row.
  function handleScan(barcode) {
    if (!BARCODE_PATTERN.test(barcode)) return;
    const isConfirmed = barcode === previousRead.current;
    previousRead.current = barcode;
    if (!isConfirmed || barcode === submittedBarcode.current) return;
    submittedBarcode.current = barcode;
    haptics.playTap();
    start(barcode);
  }

  const canRetry = error?.isOutcomeUnknown || error?.code === 'gateway_unavailable';
  return (
    <ScannerLayout
      format="itf"
      title="Ler código de barras"
      instruction="Enquadre todas as barras"
      permissionReason="Ela lê o código de barras do boleto."
      typedLabel="Digitar ou colar"
      isBusy={isPending}
      error={error?.title}
      footer={canRetry && <Button label="Tentar de novo" onPress={retry} />}
      onScan={handleScan}
      onTypedPress={() => navigation.popTo('BillHome')}
    />
  );
}
