import ScanFace from 'lucide-react-native/icons/scan-face';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { completePinRecovery, getPinRecovery } from '../../api/recovery';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { selectIsSignedIn } from '../../stores/sessionStore';
import ReviewTimeline from '../accountStatus/ReviewTimeline';
import NewPinForm from '../pin/NewPinForm';
import RecoveryRequest from './RecoveryRequest';

const QUERY_KEY = ['pinRecovery'];
const POLL_INTERVAL_MS = 10_000;

function PendingRecovery({ recovery, onClose }) {
  return (
    <ScreenLayout
      leading="close"
      footer={<Button variant="secondary" label="Entendi" onPress={onClose} />}
    >
      <StatusHero
        icon={ScanFace}
        title="Pedido em análise"
        description="Nossa equipe está comparando sua selfie com a do cadastro."
      />
      <ReviewTimeline
        submissionTitle="Selfie enviada"
        submittedAt={recovery.requestedAt}
        review={{ title: 'Conferindo que é você', subtitle: 'Esta tela muda sozinha' }}
        result={{ title: 'Senha nova', subtitle: 'Você cria aqui mesmo' }}
      />
      <AlertBanner
        title="O pedido só vale neste celular."
        message="Pode fechar o app. Para voltar aqui, toque em “Esqueci minha senha”."
      />
    </ScreenLayout>
  );
}

function ApprovedRecovery({ onCompleted }) {
  const { api, device } = useServices();

  async function saveNewPin(newPin) {
    const { token } = await completePinRecovery(api, { newPin });
    device.haptics.playSuccess();
    Toast.show({ type: 'success', text1: 'Senha nova criada.' });
    await onCompleted(token);
  }

  return (
    <ScreenLayout title="Pedido aprovado">
      <NewPinForm title="Crie sua senha nova" onSubmit={saveNewPin} />
    </ScreenLayout>
  );
}

export default function PinRecoveryScreen({ navigation }) {
  const { queryClient, session, stores, sync } = useServices();
  const isSignedIn = useStore(stores.session, selectIsSignedIn);
  const isForeground = useIsForeground();
  const { data: recovery, ...query } = useApiQuery({
    queryKey: QUERY_KEY,
    request: getPinRecovery,
    // A recovery belongs to one session, and the next visit may come from another.
    gcTime: 0,
    // A completed recovery reads as `none`, which would close the form if its response were lost.
    enabled: ({ state }) => state.data?.status !== 'approved',
    // A limited token has no event stream.
    refetchInterval: ({ state }) =>
      !isSignedIn && isForeground && state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });

  function showRequestedRecovery(requestedRecovery) {
    queryClient.setQueryData(QUERY_KEY, requestedRecovery);
    if (!isSignedIn) {
      stores.session.setState({ nextStep: 'pinRecovery' });
    }
  }

  function returnToPreviousScreen() {
    navigation.goBack();
    sync.refreshAccount();
  }

  switch (recovery?.status) {
    case 'none':
    case 'rejected':
      return <RecoveryRequest recovery={recovery} onRequested={showRequestedRecovery} />;
    case 'pending':
      return <PendingRecovery recovery={recovery} onClose={navigation.goBack} />;
    case 'approved':
      return (
        <ApprovedRecovery onCompleted={isSignedIn ? returnToPreviousScreen : session.signIn} />
      );
    default:
      return (
        <ScreenLayout>
          <QueryFallback query={query} />
        </ScreenLayout>
      );
  }
}
