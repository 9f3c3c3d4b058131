import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAccount } from '../../hooks/useAccount';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import NotificationPrompt from '../notifications/NotificationPrompt';
import ReviewTimeline from './ReviewTimeline';
import SupportContacts from './SupportContacts';
import { useApplicationStatus } from './useApplicationStatus';

const HEROES = {
  pending_review: {
    icon: IdCard,
    title: 'Conta em análise',
    description: 'Estamos conferindo seus documentos. Pode seguir viagem: a gente avisa.',
  },
  approved: {
    icon: Check,
    tone: 'success',
    title: 'Conta aprovada',
    description: 'Está tudo pronto. Receba um Pix para colocar dinheiro, e boa viagem.',
  },
  rejected: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'Cadastro não aprovado',
    description: 'Dá para corrigir e enviar de novo.',
  },
  blocked: {
    icon: Lock,
    tone: 'danger',
    title: 'Conta bloqueada',
    description: 'Os pagamentos estão suspensos, e seu saldo continua guardado. Fale com a gente.',
  },
};

function StatusDetails({ status, application }) {
  useAnnouncement(HEROES[status].title);
  const needsSupport = status === 'rejected' || status === 'blocked';

  return (
    <>
      <StatusHero key={status} {...HEROES[status]} />
      <ReadOnlyBanner updatedAt={application.updatedAt} />
      {status === 'rejected' && application.data?.rejectionReason && (
        <AlertBanner tone="danger" title="Motivo:" message={application.data.rejectionReason} />
      )}
      {needsSupport ? (
        <SupportContacts />
      ) : (
        <ReviewTimeline
          submissionTitle="Cadastro enviado"
          submittedAt={application.data?.submittedAt}
          review={{
            title: status === 'approved' ? 'Documentos conferidos' : 'Conferindo documentos',
            subtitle: 'Selfie e CNH ou RG',
          }}
          result={{ title: 'Conta liberada', subtitle: 'Pix, cartão e diesel com cashback' }}
          isApproved={status === 'approved'}
        />
      )}
      {status === 'pending_review' && (
        <NotificationPrompt reason="Assim você fica sabendo da resposta na hora." />
      )}
    </>
  );
}

export default function AccountStatusScreen({ navigation }) {
  const account = useAccount();
  const application = useApplicationStatus();
  const status =
    account?.status === 'blocked' ? 'blocked' : (account ?? application.data)?.kycStatus;

  const footer =
    status === 'rejected' ? (
      <Button label="Corrigir cadastro" onPress={() => navigation.navigate('Resubmission')} />
    ) : (
      <Button
        label="Ir para o início"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    );

  return (
    <ScreenLayout leading="close" footer={footer} {...usePullToRefresh()}>
      {status ? (
        <StatusDetails status={status} application={application} />
      ) : (
        <QueryFallback query={application} />
      )}
    </ScreenLayout>
  );
}
