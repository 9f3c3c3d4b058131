import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { useToast } from '../../hooks/useToast';
import Button from '../Button';
import FormDialog from './FormDialog';

/** A button that opens a `FormDialog`. `button` holds its `label` and other `Button` props. */
export default function FormDialogButton({ button, successMessage, onSuccess, ...dialogProps }) {
  const { label, ...buttonProps } = button;
  const buttonRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const showToast = useToast();

  // The browser loses the focus when the dialog and its discard confirmation close together.
  function closeDialog() {
    flushSync(() => setIsOpen(false));
    buttonRef.current?.focus();
  }

  function finishSubmission(result) {
    closeDialog();
    if (successMessage) showToast(successMessage);
    onSuccess?.(result);
  }

  return (
    <>
      <Button
        ref={buttonRef}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
        {...buttonProps}
      >
        {label}
      </Button>
      {isOpen && <FormDialog {...dialogProps} onSuccess={finishSubmission} onClose={closeDialog} />}
    </>
  );
}
