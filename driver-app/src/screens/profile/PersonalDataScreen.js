import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import AlertBanner from '../../components/AlertBanner';
import KeyValueList from '../../components/KeyValueList';
import ListPanel from '../../components/ListPanel';
import NavigationItem from '../../components/NavigationItem';
import Panel from '../../components/Panel';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatCalendarDate, formatDate } from '../../utils/dates';
import { maskCep, maskCpf, maskPhone } from '../../utils/masks';
import { formatAddress } from '../address/address';

const LINE_BREAK_OPPORTUNITY = '\u200b';

function PersonalData({ profile }) {
  const identityItems = [
    { label: 'Nome', value: profile.name },
    { label: 'CPF', value: maskCpf(profile.cpf) },
    { label: 'Nascimento', value: formatCalendarDate(profile.birthDate) },
    { label: 'Cliente desde', value: formatDate(profile.createdAt) },
  ];

  return (
    <>
      <Panel>
        <KeyValueList items={identityItems} />
      </Panel>
      <SectionHeader title="Toque para alterar" variant="label" />
      <ListPanel>
        <NavigationItem
          icon={Smartphone}
          title="Celular"
          subtitle={maskPhone(profile.phone)}
          routeName="ChangeContact"
          params={{ kind: 'phone' }}
        />
        <NavigationItem
          icon={Mail}
          title="E-mail"
          subtitle={profile.email.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}
          routeName="ChangeContact"
          params={{ kind: 'email' }}
        />
        <NavigationItem
          icon={House}
          title="Endereço"
          subtitle={`${formatAddress(profile.address)}\nCEP ${maskCep(profile.address.cep)}`}
          routeName="ChangeAddress"
        />
      </ListPanel>
    </>
  );
}

export default function PersonalDataScreen({ navigation }) {
  const profile = useProfile();

  return (
    <ScreenLayout title="Meus dados" {...usePullToRefresh()}>
      {profile.data ? (
        <>
          <ReadOnlyBanner updatedAt={profile.updatedAt} />
          <PersonalData profile={profile.data} />
          <AlertBanner
            message="Nome, CPF e nascimento são os do seu documento. Viu algo errado?"
            actionLabel="Falar com o atendimento"
            onActionPress={() => navigation.navigate('Support')}
          />
        </>
      ) : (
        <QueryFallback query={profile} />
      )}
    </ScreenLayout>
  );
}
