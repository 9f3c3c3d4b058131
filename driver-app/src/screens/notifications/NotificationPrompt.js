import PermissionPrompt from '../../components/PermissionPrompt';
import { usePermission } from '../../hooks/usePermission';

/** Offers the notification permission. With `isHiddenAfterRefusal`, it asks only once. */
export default function NotificationPrompt({ reason, isHiddenAfterRefusal = false }) {
  const { status, requestPermission } = usePermission('notifications');
  const isRefused = status === 'denied' || status === 'blocked';
  const isVisible = status === 'undetermined' || (isRefused && !isHiddenAfterRefusal);

  return isVisible ? (
    <PermissionPrompt
      isCompact
      permission="notifications"
      status={status}
      reason={reason}
      onRequest={requestPermission}
    />
  ) : null;
}
