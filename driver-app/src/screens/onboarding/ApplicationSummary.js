import Camera from 'lucide-react-native/icons/camera';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { colors } from '../../theme/colors';
import { formatAddress } from '../address/address';

function describePhotos({ selfie, document: documentPhoto }) {
  if (selfie && documentPhoto) return 'Selfie e documento';
  if (selfie) return 'Selfie nova';
  return documentPhoto ? 'Foto nova do documento' : 'As mesmas que você enviou';
}

function buildRows({ name, cpf, birthDate, phone, email, address, photoIds }) {
  return [
    { stepName: 'personalData', icon: UserRound, title: name, subtitle: `${cpf} · ${birthDate}` },
    phone && { stepName: 'phone', icon: Smartphone, title: 'Celular', subtitle: phone },
    email && { stepName: 'email', icon: Mail, title: 'E-mail', subtitle: email },
    { stepName: 'address', icon: MapPin, title: 'Endereço', subtitle: formatAddress(address) },
    { stepName: 'photos', icon: Camera, title: 'Fotos', subtitle: describePhotos(photoIds) },
  ].filter(Boolean);
}

/** Lists what `draft` will submit. A row calls `onEdit` with the name of its step. */
export default function ApplicationSummary({ draft, isDisabled, onEdit }) {
  return (
    <ListPanel>
      {buildRows(draft).map(({ stepName, ...itemProps }) => (
        <ListItem
          key={stepName}
          {...itemProps}
          titleLineCount={4}
          trailing={<Pencil size={18} color={colors.accentText} />}
          accessibilityHint="Abre para alterar"
          isDisabled={isDisabled}
          onPress={() => onEdit(stepName)}
        />
      ))}
    </ListPanel>
  );
}
