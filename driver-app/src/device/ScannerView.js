import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';

// `itf14` selects Interleaved 2 of 5 of any length on both platforms.
const BARCODE_TYPES = { qr: ['qr'], itf: ['itf14'] };

/**
 * Camera preview that calls `onScan(value)` repeatedly while a code is in view.
 * `format` is `qr` or `itf`. The camera stops while its screen is out of focus.
 */
export default function ScannerView({ format, isTorchOn = false, onScan, onError, style }) {
  const isFocused = useIsFocused();

  if (!isFocused) {
    return null;
  }
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[format] }}
      enableTorch={isTorchOn}
      // On Android, `data` is ML Kit's display value, which may omit part of the code.
      onBarcodeScanned={({ data, raw }) => onScan(raw ?? data)}
      onMountError={onError}
      style={style}
    />
  );
}
