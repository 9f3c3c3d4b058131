import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import EmptyState from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export default function ErrorState({
  isOffline = false,
  title = isOffline ? 'Sem internet' : 'Não deu para carregar',
  message = isOffline ? 'Tente de novo quando o sinal voltar.' : 'Tente de novo em instantes.',
  onRetry,
  isRetrying = false,
}) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone="neutral"
      title={title}
      description={message}
      actionLabel={onRetry && 'Tentar de novo'}
      actionVariant="secondary"
      isActionLoading={isRetrying}
      onActionPress={onRetry}
    />
  );
}
