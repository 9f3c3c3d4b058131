import { useIsReadOnly } from '../hooks/useIsReadOnly';
import AlertBanner from './AlertBanner';
import Button from './Button';

/** A form's pinned action, under the message of its last failed save. */
export default function SaveFooter({ errorMessage, isSaving, onSave }) {
  const isReadOnly = useIsReadOnly();
  return (
    <>
      {errorMessage ? <AlertBanner tone="danger" message={errorMessage} /> : null}
      <Button label="Salvar" isDisabled={isReadOnly} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
