import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';

import AppText from '../../components/AppText';
import BoldText from '../../components/BoldText';
import Button from '../../components/Button';
import CodeInput from '../../components/CodeInput';
import FieldError from '../../components/FieldError';
import { useDevice } from '../../hooks/useDevice';
import { useServerTime } from '../../hooks/useServerTime';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { formatContact } from './contact';
import { RESEND_DELAY_SECONDS } from './resendDelay';

const CODE_LENGTH = 6;

function ResendButton({ resendCode, onSettled }) {
  const serverTime = useServerTime(1000);
  const [sentAt, setSentAt] = useState(serverTime);
  const remainingSeconds = Math.ceil(RESEND_DELAY_SECONDS - (serverTime - sentAt) / 1000);
  const resend = useMutation({
    mutationFn: () => resendCode(),
    onSuccess() {
      setSentAt(serverTime);
      Toast.show({ type: 'success', text1: 'Enviamos um código novo.' });
    },
    onSettled: (_response, error) => onSettled(error),
  });

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Reenviar código em ${remainingSeconds} s` : 'Reenviar código'}
      isDisabled={remainingSeconds > 0}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

/** Takes the code that was just sent to `contact`, and calls `verifyCode(code)` at its last digit. */
export default function VerificationCodeForm({ contact, verifyCode, resendCode }) {
  const { haptics } = useDevice();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const verification = useMutation({
    mutationFn: (verificationCode) => verifyCode(verificationCode),
    onMutate: () => setError(null),
    onError(verificationError) {
      haptics.playError();
      setError(verificationError);
      // A code that never reached the server is still good, so it stays for the retry.
      if (!verificationError.isOutcomeUnknown) {
        setCode('');
      }
    },
  });

  function changeCode(newCode) {
    if (verification.isPending) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  return (
    <>
      <AppText color="textSecondary" style={styles.description}>
        Enviamos 6 números para <BoldText color="text">{formatContact(contact)}</BoldText>. O código
        vale por 10 minutos.
      </AppText>
      <CodeInput
        label="Código de 6 números"
        value={code}
        hasError={error !== null && code === ''}
        onChangeText={changeCode}
        autoFocus
      />
      {error && <FieldError message={error.title} />}
      {verification.isPending && (
        <ActivityIndicator aria-label="Conferindo o código" color={colors.accentText} />
      )}
      {verification.isError && code.length === CODE_LENGTH && (
        <Button label="Tentar de novo" onPress={() => verification.mutate(code)} />
      )}
      <ResendButton resendCode={resendCode} onSettled={setError} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.sm },
});
