import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import CodeInput from '../../components/CodeInput';
import NumberPad from '../../components/NumberPad';
import { usePinEntry } from '../../hooks/usePinEntry';
import PinFeedback from './PinFeedback';

function OpenPinSheet({ title = 'Digite sua senha', description, onSubmit, onClose }) {
  const navigation = useNavigation();
  const pinEntry = usePinEntry(onSubmit);

  function closeUnlessSubmitting() {
    // Closing would look like a cancellation, but a request that was sent cannot be cancelled.
    if (!pinEntry.isSubmitting) {
      onClose();
    }
  }

  function openRecovery() {
    onClose();
    navigation.navigate('PinRecovery');
  }

  return (
    <BottomSheet isVisible title={title} onClose={closeUnlessSubmitting}>
      {description ? (
        <AppText variant="detail" numberOfLines={3}>
          {description}
        </AppText>
      ) : null}
      <CodeInput {...pinEntry.codeInputProps} />
      <PinFeedback pinEntry={pinEntry} />
      <NumberPad {...pinEntry.numberPadProps} />
      <Button
        variant="text"
        label="Esqueci minha senha"
        isDisabled={pinEntry.isSubmitting}
        onPress={openRecovery}
      />
    </BottomSheet>
  );
}

/** Takes the `pinSheetProps` of `usePayment` or `usePinAction`. Closing it discards the digits. */
export default function PinSheet({ isVisible, ...sheetProps }) {
  return isVisible ? <OpenPinSheet {...sheetProps} /> : null;
}
