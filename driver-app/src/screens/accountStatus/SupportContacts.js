import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Toast from 'react-native-toast-message';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { useDevice } from '../../hooks/useDevice';
import { useTerms } from '../../hooks/useTerms';

export default function SupportContacts() {
  const { links } = useDevice();
  const support = useTerms().data?.support;

  function openUrl(url) {
    links
      .openUrl(url)
      .catch(() =>
        Toast.show({ type: 'error', text1: 'Nenhum app do celular abre este contato.' }),
      );
  }

  if (!support) {
    return null;
  }
  return (
    <ListPanel>
      <ListItem
        icon={Phone}
        title="Ligar para o Trecho"
        subtitle={support.phone}
        onPress={() => openUrl(`tel:${support.phone.replace(/[^\d+]/g, '')}`)}
      />
      <ListItem
        icon={Mail}
        title="Mandar um e-mail"
        subtitle={support.email}
        onPress={() => openUrl(`mailto:${support.email}`)}
      />
    </ListPanel>
  );
}
