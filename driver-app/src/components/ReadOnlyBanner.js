import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { READ_ONLY_RESTRICTIONS } from '../hooks/usePaymentRestriction';
import { useReadOnlyCause } from '../hooks/useReadOnlyCause';
import { useServerTime } from '../hooks/useServerTime';
import { formatRelativeDateTime } from '../utils/dates';
import AlertBanner from './AlertBanner';

const ICONS = { offline: WifiOff, server_error: CloudAlert };

/** Shows only in read-only mode. With `updatedAt` it gives the age of the data on screen. */
export default function ReadOnlyBanner({ updatedAt, message }) {
  const cause = useReadOnlyCause();
  const serverTime = useServerTime();

  if (!cause) {
    return null;
  }
  const restriction = READ_ONLY_RESTRICTIONS[cause];
  const ageMessage = updatedAt && `Atualizado ${formatRelativeDateTime(updatedAt, serverTime)}.`;
  return (
    <AlertBanner
      tone="warning"
      icon={ICONS[cause]}
      title={restriction.title}
      message={message ?? ageMessage ?? restriction.message}
    />
  );
}
