import { useFocusEffect } from '@react-navigation/native';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { cancelFuelOrder } from '../../api/fuelOrders';
import AppText from '../../components/AppText';
import DestructiveRequestButton from '../../components/DestructiveRequestButton';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { formatCents } from '../../utils/money';
import NotificationPrompt from '../notifications/NotificationPrompt';
import OrderCountdown from './OrderCountdown';
import PumpSummary from './PumpSummary';
import { useFuelOrderCacheWriter } from './useFuelOrder';

const COUNTDOWN_INTERVAL_MS = 1000;

const PHASES = {
  authorised: {
    hero: { icon: Fuel, tone: 'accent', title: 'Bomba liberada' },
    note: 'O valor fica reservado. O que você não usar volta para o saldo na hora.',
  },
  dispensing: {
    hero: { icon: Droplets, tone: 'highlight', title: 'Abastecendo' },
    note: 'O comprovante aparece aqui assim que o posto informar os litros.',
  },
  // Past the deadline, only the server knows whether the pump started in time.
  overdue: {
    hero: { icon: Hourglass, tone: 'neutral', title: 'Conferindo o pedido' },
    note: 'O tempo para começar acabou. Se você não abasteceu, todo o valor volta para o saldo.',
  },
};

function getPhase({ status, expiresAt }, serverTime) {
  return status === 'authorised' && serverTime >= Date.parse(expiresAt) ? 'overdue' : status;
}

function ConfirmationNumber({ value }) {
  return (
    <View accessible style={styles.confirmation}>
      <AppText variant="detailStrong" color="accentText" align="center">
        Diga ao frentista: pedido
      </AppText>
      <AppText variant="codeMedium" color="accentText">
        {value}
      </AppText>
    </View>
  );
}

/** A whole screen for an `authorised` or `dispensing` order. */
export default function OpenFuelOrder({ order, updatedAt, onDeadline }) {
  const storeOrder = useFuelOrderCacheWriter();
  const pullToRefresh = usePullToRefresh();
  const serverTime = useServerTime(COUNTDOWN_INTERVAL_MS);
  const phase = getPhase(order, serverTime);
  const { hero, note } = PHASES[phase];
  const isAuthorised = phase === 'authorised';

  useFocusEffect(useDevice().display.keepAwake);
  useAnnouncement(hero.title);
  const reportDeadline = useEffectEvent(onDeadline);
  useEffect(() => {
    if (phase === 'overdue') reportDeadline();
  }, [phase]);

  const cancelButton = (
    <DestructiveRequestButton
      label="Cancelar abastecimento"
      title="Cancelar o pedido?"
      message={`A bomba é travada e a reserva de ${formatCents(order.maxCents)} volta para o saldo.`}
      confirmLabel="Sim, cancelar"
      request={(api) => cancelFuelOrder(api, order.id)}
      onSuccess={storeOrder}
    />
  );

  return (
    <ScreenLayout
      isInverse
      leading="close"
      footer={isAuthorised && cancelButton}
      {...pullToRefresh}
    >
      <ReadOnlyBanner updatedAt={updatedAt} />
      <StatusHero {...hero} titleVariant="display">
        <AppText color="textSecondary" align="center" numberOfLines={3}>
          {isAuthorised ? `Pode abastecer no ${order.station.name}` : order.station.name}
        </AppText>
        {isAuthorised && <ConfirmationNumber value={order.confirmationNumber} />}
      </StatusHero>
      <PumpSummary order={order} />
      {isAuthorised && <OrderCountdown order={order} serverTime={serverTime} />}
      <AppText variant="detail" align="center" style={styles.note}>
        {note}
      </AppText>
      <NotificationPrompt
        isHiddenAfterRefusal
        reason="Guarde o celular: a gente avisa o total e o cashback."
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverseRaised,
  },
  note: { paddingHorizontal: spacing.lg },
});
