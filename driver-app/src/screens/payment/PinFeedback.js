import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LOCAL_ERROR_TITLE } from '../../api/ApiError';
import AlertBanner from '../../components/AlertBanner';
import AppText from '../../components/AppText';
import {
  buildPinLockRestriction,
  PIN_RECOVERY_RESTRICTION,
} from '../../hooks/usePaymentRestriction';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';

function describeError({ code, title, remainingAttempts, lockedUntil, isRecoveryRequired }) {
  if (code === 'incorrect_pin') {
    const remainder =
      remainingAttempts === 1 ? 'Resta 1 tentativa' : `Restam ${remainingAttempts} tentativas`;
    return { title: 'Senha incorreta.', message: `${remainder} antes do bloqueio de 30 minutos.` };
  }
  if (code === 'pin_locked') {
    return isRecoveryRequired ? PIN_RECOVERY_RESTRICTION : buildPinLockRestriction(lockedUntil);
  }
  return { message: title ?? LOCAL_ERROR_TITLE };
}

/** Shows the progress or the error of a `usePinEntry`. */
export default function PinFeedback({ pinEntry: { error, isSubmitting } }) {
  if (isSubmitting) {
    return (
      <View aria-live="polite" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <AppText variant="detail">Confirmando…</AppText>
      </View>
    );
  }
  if (!error) {
    return null;
  }
  const { title, message } = describeError(error);
  return <AlertBanner tone="danger" title={title} message={message} />;
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
