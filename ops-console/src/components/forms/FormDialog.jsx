import { useFormikContext } from 'formik';
import { useImperativeHandle, useRef, useState } from 'react';

import Button from '../Button';
import Dialog from '../Dialog';
import DiscardDialog from '../DiscardDialog';
import Form from './Form';
import SubmitButton from './SubmitButton';

function CancelButton({ ref, onCancel }) {
  const { dirty: isDirty, isSubmitting } = useFormikContext();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestCancel() {
    if (isSubmitting) return;
    if (isDirty) setIsConfirming(true);
    else onCancel();
  }
  useImperativeHandle(ref, () => ({ requestCancel }));

  return (
    <>
      <Button isDisabled={isSubmitting} onClick={requestCancel}>
        Voltar
      </Button>
      {isConfirming && (
        <DiscardDialog onDiscard={onCancel} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

/** A `Form` with the props `form`, in a dialog that asks before it discards typed text. */
export default function FormDialog({
  form,
  submitLabel,
  isDestructive,
  onSuccess,
  onClose,
  children,
  ...dialogProps
}) {
  const cancelRef = useRef(null);

  return (
    <Dialog {...dialogProps} onClose={() => cancelRef.current.requestCancel()}>
      <Form
        {...form}
        onSuccess={onSuccess}
        actions={
          <div className="action-row">
            <CancelButton ref={cancelRef} onCancel={onClose} />
            <SubmitButton variant={isDestructive ? 'danger' : 'primary'}>
              {submitLabel}
            </SubmitButton>
          </div>
        }
      >
        {children}
      </Form>
    </Dialog>
  );
}
