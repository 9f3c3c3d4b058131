import WifiOff from 'lucide-react-native/icons/wifi-off';

import AlertBanner from '../../components/AlertBanner';

export default function StationOfflineBanner({ onRetry }) {
  return (
    <AlertBanner
      tone="warning"
      icon={WifiOff}
      title="Posto sem conexão."
      message="Ele não recebe pagamentos pelo app agora."
      actionLabel={onRetry && 'Conferir de novo'}
      onActionPress={onRetry}
    />
  );
}
