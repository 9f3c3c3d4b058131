import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';

import AlertBanner from './AlertBanner';

// Read-only mode has a banner of its own, which can show together with one of these.
const BANNERS = {
  blocked: { tone: 'danger', icon: Lock, actionLabel: 'Ver detalhes', routeName: 'AccountStatus' },
  pending_review: {
    tone: 'warning',
    icon: Hourglass,
    actionLabel: 'Acompanhar análise',
    routeName: 'AccountStatus',
  },
  pin_locked: {
    tone: 'danger',
    icon: Lock,
    actionLabel: 'Criar senha nova',
    routeName: 'PinRecovery',
  },
  rejected: { tone: 'danger', actionLabel: 'Ver motivo', routeName: 'AccountStatus' },
};

export default function RestrictionBanner({ restriction }) {
  const navigation = useNavigation();
  const banner = BANNERS[restriction?.cause];

  if (!banner) {
    return null;
  }
  const { routeName, ...bannerProps } = banner;
  return (
    <AlertBanner
      {...bannerProps}
      title={restriction.title}
      message={restriction.message}
      onActionPress={() => navigation.navigate(routeName)}
    />
  );
}
