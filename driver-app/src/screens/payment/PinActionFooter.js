import Button from '../../components/Button';
import PaymentAlert from './PaymentAlert';
import PinSheet from './PinSheet';

/** The pinned button of a `usePayment` or `usePinAction`, with its refusal and its PIN sheet. */
export default function PinActionFooter({ action, isDisabled = false, ...buttonProps }) {
  return (
    <>
      <PaymentAlert payment={action} />
      <Button
        isDisabled={action.isDisabled || isDisabled}
        onPress={action.requestPin}
        {...buttonProps}
      />
      <PinSheet {...action.pinSheetProps} />
    </>
  );
}
