import { LinearGradient } from 'expo-linear-gradient';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../hooks/useDevice';
import { usePermission } from '../hooks/usePermission';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import AlertBanner from './AlertBanner';
import AppText from './AppText';
import Button from './Button';
import ErrorState from './ErrorState';
import IconButton from './IconButton';
import PermissionPrompt from './PermissionPrompt';
import ScannerFrame from './ScannerFrame';
import ScreenLayout from './ScreenLayout';

// Darkens the top and the foot of the camera image, so that the controls stay legible in sunlight.
const VIGNETTE_COLORS = [colors.scrim, colors.transparent, colors.transparent, colors.scrim];

/**
 * A whole scanner screen. `format` is `qr` or `itf`. `onScan(text)` fires for every camera frame
 * with a code in view, except while `isBusy`. `onRetry` adds a button.
 */
export default function ScannerLayout({
  title,
  instruction,
  format = 'qr',
  onScan,
  isBusy = false,
  error,
  permissionReason,
  typedLabel = 'Digitar o código',
  onTypedPress,
  onRetry,
}) {
  const { ScannerView } = useDevice().camera;
  const { status, requestPermission } = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isCameraActive = status === 'granted' && !hasCameraFailed;

  function handleScan(text) {
    if (!isBusy) onScan(text);
  }

  const camera = (
    <>
      <ScannerView
        format={format}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={() => setHasCameraFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient colors={VIGNETTE_COLORS} style={[StyleSheet.absoluteFill, styles.vignette]} />
    </>
  );
  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? 'Apagar lanterna' : 'Acender lanterna'}
      isSelected={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ScreenLayout
      isInverse
      title={title}
      leading="close"
      headerRight={isCameraActive && torchButton}
      backdrop={isCameraActive && camera}
      footer={
        <>
          {onRetry && <Button label="Tentar de novo" onPress={onRetry} />}
          <Button variant="secondary" icon={Keyboard} label={typedLabel} onPress={onTypedPress} />
        </>
      }
    >
      {isCameraActive && (
        <View style={styles.viewfinder}>
          <ScannerFrame shape={format === 'qr' ? 'square' : 'wide'} isBusy={isBusy} />
          {error ? (
            <AlertBanner tone="danger" message={error} />
          ) : (
            <AppText variant="barTitle" align="center" style={styles.instruction}>
              {instruction}
            </AppText>
          )}
        </View>
      )}
      {status && status !== 'granted' && (
        <PermissionPrompt
          permission="camera"
          status={status}
          reason={permissionReason}
          onRequest={requestPermission}
        />
      )}
      {hasCameraFailed && (
        <ErrorState
          title="A câmera não abriu"
          message="Feche outros apps que usam a câmera, ou digite o código."
          onRetry={() => setHasCameraFailed(false)}
        />
      )}
      {error && !isCameraActive ? <AlertBanner tone="danger" message={error} /> : null}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  vignette: { pointerEvents: 'none' },
  viewfinder: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
  instruction: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
});
