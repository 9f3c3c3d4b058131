import AlertBanner from './AlertBanner';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

export default function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Voltar',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel} isDisabled={isLoading} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} title={title} footer={footer} onClose={onClose}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
      {error ? <AlertBanner tone="danger" message={error} /> : null}
    </BottomSheet>
  );
}
