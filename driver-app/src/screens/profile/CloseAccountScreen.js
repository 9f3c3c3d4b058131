import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';

import { checkClosure, closeAccount } from '../../api/profile';
import AlertBanner from '../../components/AlertBanner';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import PageHeading from '../../components/PageHeading';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePinAction } from '../../hooks/usePinAction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServices } from '../../hooks/useServices';
import PinActionFooter from '../payment/PinActionFooter';
import ClosureBlockers from './ClosureBlockers';

function ClosureEffects({ onExportPress }) {
  return (
    <>
      <PageHeading
        title="Quer mesmo encerrar?"
        description="Não dá para desfazer. Manter a conta aberta não custa nada."
      />
      <ListPanel>
        <ListItem icon={KeyRound} title="Chaves Pix" subtitle="Deixam de receber dinheiro" />
        <ListItem icon={CreditCard} title="Cartões" subtitle="São cancelados na hora" />
        <ListItem icon={CalendarX} title="Contas agendadas" subtitle="Não serão pagas" />
      </ListPanel>
      <AlertBanner
        message="Você perde o acesso ao extrato e aos comprovantes. Guarde uma cópia antes."
        actionLabel="Baixar meus dados"
        onActionPress={onExportPress}
      />
    </>
  );
}

export default function CloseAccountScreen({ navigation }) {
  const { session } = useServices();
  const check = useApiQuery({ queryKey: ['closure'], request: checkClosure });
  const closure = usePinAction({
    description: 'Para encerrar sua conta',
    request: closeAccount,
    onSuccess: () => session.clear({ endReason: 'account_closed' }),
  });
  const blockers = check.data?.blockers;

  const footer = blockers && (
    <PinActionFooter
      action={closure}
      variant="danger"
      label="Encerrar minha conta"
      isDisabled={blockers.length > 0}
    />
  );

  return (
    <ScreenLayout title="Encerrar conta" footer={footer} {...usePullToRefresh()}>
      {!blockers && <QueryFallback query={check} />}
      {blockers?.length === 0 && (
        <ClosureEffects onExportPress={() => navigation.navigate('DataExport')} />
      )}
      {blockers?.length > 0 && (
        <>
          <PageHeading
            title="Antes de encerrar"
            description="A conta precisa estar zerada e sem nada em andamento."
          />
          <ClosureBlockers blockers={blockers} />
        </>
      )}
    </ScreenLayout>
  );
}
