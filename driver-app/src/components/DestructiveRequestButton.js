import { useState } from 'react';

import { useApiMutation } from '../hooks/useApiMutation';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useServices } from '../hooks/useServices';
import Button from './Button';
import ConfirmationSheet from './ConfirmationSheet';

/** A button that asks for confirmation and then runs `request(api)`, which cancels or deletes. */
export default function DestructiveRequestButton({
  label,
  variant = 'secondary',
  title = `${label}?`,
  message,
  confirmLabel,
  request,
  onSuccess,
}) {
  const { sync } = useServices();
  const isReadOnly = useIsReadOnly();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation({
    request,
    onSuccess(response) {
      setIsConfirming(false);
      return onSuccess(response);
    },
    onSettled() {
      // A refusal can mean that the data on screen is out of date.
      sync.refreshData();
    },
  });

  function openConfirmation() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button variant={variant} label={label} isDisabled={isReadOnly} onPress={openConfirmation} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        isDestructive
        isLoading={mutation.isPending}
        error={mutation.error?.title}
        onConfirm={mutation.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
