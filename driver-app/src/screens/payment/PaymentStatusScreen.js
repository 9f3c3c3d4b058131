import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { openAboveTabs } from '../../navigation/openAboveTabs';
import { buildResultRoute } from '../../navigation/paymentDestinations';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { capitaliseText } from '../../utils/text';

/** Follows a stored attempt. It is forgotten once the driver leaves with its outcome known. */
function useAttempt(navigation, idempotencyKey) {
  const { payments } = useServices().stores;
  const attempt = useStore(payments, ({ attempts }) =>
    attempts.find((candidate) => candidate.idempotencyKey === idempotencyKey),
  );
  const isOutcomeKnown = ['completed', 'failed'].includes(attempt?.status);

  useEffect(() => {
    if (!isOutcomeKnown) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () =>
      payments.getState().removeAttempt(idempotencyKey),
    );
  }, [idempotencyKey, isOutcomeKnown, navigation, payments]);

  useEffect(() => {
    if (attempt?.status === 'completed') {
      openAboveTabs(navigation, buildResultRoute(attempt.resultRoute, attempt.resultId));
    }
  }, [attempt, navigation]);

  return attempt;
}

function AttemptDetails({ attempt: { summary, requestedAt } }) {
  const serverTime = useServerTime();
  const items = [
    { label: summary.label, value: summary.recipient },
    { label: 'Valor', value: formatCents(summary.amountCents) },
    { label: 'Pedido', value: capitaliseText(formatRelativeDateTime(requestedAt, serverTime)) },
  ];
  return (
    <Panel>
      <KeyValueList items={items} />
    </Panel>
  );
}

function describeOutcome({ status, refusalTitle }) {
  if (status === 'failed') {
    return {
      hero: {
        icon: CircleX,
        tone: 'danger',
        title: 'Pagamento não realizado',
        description: refusalTitle ?? 'O pedido não foi concluído e já está cancelado.',
      },
      advice: {
        title: 'Nada saiu da sua conta.',
        message: 'Se ainda quiser pagar, pode fazer de novo.',
      },
    };
  }
  return {
    hero: {
      icon: Hourglass,
      title: 'Processando',
      description: 'A conexão caiu antes de a resposta chegar. Conferimos assim que ela voltar.',
    },
    advice: {
      title: 'Não precisa enviar de novo.',
      message: 'Este pagamento nunca sai duas vezes.',
    },
  };
}

function Outcome({ attempt }) {
  const { hero, advice } = describeOutcome(attempt);
  useAnnouncement(hero.title);
  const { isShort, isLargeText } = useLayoutMetrics();
  // The advice is what prevents a second payment, so it must not be the part that scrolls away.
  const isAdviceFirst = isShort || isLargeText;
  const adviceBanner = <AlertBanner icon={ShieldCheck} {...advice} />;

  return (
    <>
      <StatusHero {...hero} />
      {isAdviceFirst && adviceBanner}
      <AttemptDetails attempt={attempt} />
      {!isAdviceFirst && adviceBanner}
    </>
  );
}

export default function PaymentStatusScreen({ navigation, route }) {
  const attempt = useAttempt(navigation, route.params.idempotencyKey);
  const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <ScreenLayout
      leading="close"
      footer={<Button variant="secondary" label="Voltar ao início" onPress={openHome} />}
    >
      {attempt && <Outcome attempt={attempt} />}
    </ScreenLayout>
  );
}
