import AlertBanner from './AlertBanner';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** Returns the props that turn a BottomSheet, which may be open already, into a confirmation. */
export function buildConfirmationProps({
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

  const content = (
    <>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
      {error ? <AlertBanner tone="danger" message={error} /> : null}
    </>
  );

  return { isVisible, title, footer, onClose, children: content };
}

export default function ConfirmationSheet(confirmation) {
  return <BottomSheet {...buildConfirmationProps(confirmation)} />;
}
