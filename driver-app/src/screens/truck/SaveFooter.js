import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import { useReadOnlyCause } from '../../hooks/useReadOnlyCause';

/** A form's pinned action, under the message of its last failed save. */
export default function SaveFooter({ errorMessage, isSaving, onSave }) {
  const isReadOnly = useReadOnlyCause() !== null;
  return (
    <>
      {errorMessage ? <AlertBanner tone="danger" message={errorMessage} /> : null}
      <Button label="Salvar" isDisabled={isReadOnly} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
