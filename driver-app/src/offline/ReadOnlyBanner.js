import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import AlertBanner from '../components/AlertBanner';
import { READ_ONLY_RESTRICTIONS } from '../hooks/usePaymentRestriction';
import { useReadOnlyCause } from '../hooks/useReadOnlyCause';
import { useServerTime } from '../hooks/useServerTime';
import { formatRelativeDateTime } from '../utils/dates';

const ICONS = { offline: WifiOff, server_error: CloudAlert };

/** Shows only in read-only mode. With `updatedAt` it gives the age of the data on screen. */
export default function ReadOnlyBanner({ updatedAt, style }) {
  const cause = useReadOnlyCause();
  const serverTime = useServerTime();

  if (!cause) {
    return null;
  }
  const { title, message } = READ_ONLY_RESTRICTIONS[cause];
  return (
    <AlertBanner
      tone="warning"
      icon={ICONS[cause]}
      title={title}
      message={updatedAt ? `Atualizado ${formatRelativeDateTime(updatedAt, serverTime)}.` : message}
      style={style}
    />
  );
}
