import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import ListPanel from '../../components/ListPanel';
import NavigationItem from '../../components/NavigationItem';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useAccount } from '../../hooks/useAccount';
import { useTerms } from '../../hooks/useTerms';
import AppLockToggle from '../appLock/AppLockToggle';
import SignOutButton from '../signIn/SignOutButton';
import AccountPanel from './AccountPanel';

function MenuSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} variant="label" />
      <ListPanel>{children}</ListPanel>
    </>
  );
}

export default function ProfileScreen() {
  const account = useAccount();
  // Stores the support number before it is needed: a call works where data does not.
  useTerms();

  return (
    <ScreenLayout title="Perfil">
      <ReadOnlyBanner />
      {account && <AccountPanel account={account} />}
      <MenuSection title="Minha conta">
        <NavigationItem icon={UserRound} title="Meus dados" routeName="PersonalData" />
        <NavigationItem icon={KeyRound} title="Chaves Pix" routeName="PixKeys" />
        <NavigationItem icon={SlidersHorizontal} title="Limites do Pix" routeName="PixLimits" />
        <NavigationItem icon={CreditCard} title="Meu cartão" routeName="Card" />
        <NavigationItem icon={Banknote} title="Caixas 24 horas" routeName="Withdraw" />
      </MenuSection>
      <MenuSection title="Na estrada">
        <NavigationItem icon={Truck} tone="accent" title="Meu caminhão" routeName="Truck" />
        <NavigationItem icon={Gauge} tone="accent" title="Consumo" routeName="FuelEconomy" />
      </MenuSection>
      <MenuSection title="Segurança e avisos">
        <NavigationItem icon={Lock} title="Trocar senha" routeName="ChangePin" />
        <AppLockToggle />
        <NavigationItem icon={Bell} title="Avisos no celular" routeName="NotificationPreferences" />
      </MenuSection>
      <MenuSection title="Ajuda">
        <NavigationItem icon={Headset} title="Atendimento" routeName="Support" />
        <NavigationItem icon={MessagesSquare} title="Meus chamados" routeName="Tickets" />
      </MenuSection>
      <MenuSection title="Privacidade">
        <NavigationItem icon={FileText} title="Termos e privacidade" routeName="Terms" />
        <NavigationItem icon={Download} title="Baixar meus dados" routeName="DataExport" />
        <NavigationItem
          icon={UserRoundX}
          tone="danger"
          title="Encerrar conta"
          routeName="CloseAccount"
        />
      </MenuSection>
      <SignOutButton />
    </ScreenLayout>
  );
}
