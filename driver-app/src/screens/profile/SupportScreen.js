import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import AlertBanner from '../../components/AlertBanner';
import ListPanel from '../../components/ListPanel';
import ListSkeleton from '../../components/ListSkeleton';
import NavigationItem from '../../components/NavigationItem';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useTerms } from '../../hooks/useTerms';
import SupportContacts from '../accountStatus/SupportContacts';

export default function SupportScreen() {
  const { isLoading, error, refetch } = useTerms();

  return (
    <ScreenLayout title="Atendimento">
      {isLoading && <ListSkeleton rowCount={2} />}
      {error && (
        <AlertBanner
          tone="warning"
          title="Os contatos não carregaram."
          message={error.title}
          actionLabel="Tentar de novo"
          onActionPress={refetch}
        />
      )}
      <SupportContacts />
      <AlertBanner
        icon={ShieldCheck}
        title="Cuidado com golpes."
        message="Nossa equipe nunca pede sua senha nem os códigos que enviamos."
      />
      <SectionHeader title="Viu algo estranho na conta?" variant="label" />
      <ListPanel>
        <NavigationItem icon={Lock} title="Trocar senha" routeName="ChangePin" />
        <NavigationItem icon={CreditCard} title="Bloquear cartão" routeName="Card" />
      </ListPanel>
      <SectionHeader title="Problema com um pagamento?" variant="label" />
      <ListPanel>
        <NavigationItem
          icon={MessagesSquare}
          title="Meus chamados"
          subtitle="Para abrir um, toque em “Tive um problema” no comprovante"
          routeName="Tickets"
        />
      </ListPanel>
    </ScreenLayout>
  );
}
