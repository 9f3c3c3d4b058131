import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useDevice } from '../hooks/useDevice';
import AlertBanner from './AlertBanner';
import EmptyState from './EmptyState';

const permissionTexts = {
  camera: {
    icon: Camera,
    question: 'Podemos usar a câmera?',
    refusal: 'A câmera não foi liberada',
    requestLabel: 'Permitir câmera',
  },
  location: {
    icon: MapPin,
    question: 'Podemos usar sua localização?',
    refusal: 'A localização não foi liberada',
    requestLabel: 'Permitir localização',
  },
  notifications: {
    icon: Bell,
    question: 'Podemos avisar você?',
    refusal: 'Os avisos não foram liberados',
    requestLabel: 'Permitir avisos',
  },
};

/** Explains a permission whose `status` is `undetermined`, `denied` or `blocked`. */
export default function PermissionPrompt({
  permission,
  status,
  reason,
  onRequest,
  actionVariant,
  isCompact = false,
}) {
  const { permissions } = useDevice();
  const { icon, question, refusal, requestLabel } = permissionTexts[permission];
  const isUndetermined = status === 'undetermined';
  const isBlocked = status === 'blocked';
  const explanation = isBlocked ? `${reason} Libere nos ajustes do celular.` : reason;
  const sharedProps = {
    icon,
    actionLabel: isBlocked ? 'Abrir ajustes' : requestLabel,
    onActionPress: isBlocked ? permissions.openSettings : onRequest,
  };

  if (isCompact) {
    const title = isUndetermined ? question : `${refusal}.`;
    return <AlertBanner title={title} message={explanation} {...sharedProps} />;
  }
  return (
    <EmptyState
      title={isUndetermined ? question : refusal}
      description={explanation}
      actionVariant={actionVariant}
      {...sharedProps}
    />
  );
}
