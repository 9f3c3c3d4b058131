import ScreenLayout from '../../components/ScreenLayout';
import { parseTypedDate } from '../../utils/dates';
import NewPinForm from '../pin/NewPinForm';

export default function PinStep({ header, draft, fieldErrors, onPinChange, onDone }) {
  function acceptPin(pin) {
    onPinChange(pin);
    onDone();
  }

  return (
    <ScreenLayout header={header}>
      <NewPinForm
        birthDate={parseTypedDate(draft.birthDate)}
        initialError={fieldErrors.pin}
        onSubmit={acceptPin}
      />
    </ScreenLayout>
  );
}
