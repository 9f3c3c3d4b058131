import { useFocusEffect } from '@react-navigation/native';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { StyleSheet } from 'react-native';

import { cancelFuelReservation } from '../../api/fuelReservations';
import AppText from '../../components/AppText';
import DestructiveRequestButton from '../../components/DestructiveRequestButton';
import EmptyState from '../../components/EmptyState';
import KeyValueList from '../../components/KeyValueList';
import PageHeading from '../../components/PageHeading';
import Panel from '../../components/Panel';
import QrCode from '../../components/QrCode';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import Spacer from '../../components/Spacer';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useDevice';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServerTime } from '../../hooks/useServerTime';
import { radii, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatRelativeDateTime } from '../../utils/dates';
import { groupCharacters } from '../../utils/masks';
import { formatCents } from '../../utils/money';
import { capitaliseText } from '../../utils/text';
import { FUEL_TYPE_LABELS } from '../fuel/fuelTypes';
import { useReservationCacheWriter } from './useFuelReservation';

function CodePanel({ reservation, serverTime }) {
  const { fuelCode, fuelType, maxCents, expiresAt } = reservation;
  const { isShort } = useLayoutMetrics();
  const details = [
    { label: `${FUEL_TYPE_LABELS[fuelType]} até`, value: formatCents(maxCents) },
    { label: 'Vale até', value: capitaliseText(formatRelativeDateTime(expiresAt, serverTime)) },
  ];

  return (
    <Panel style={styles.panel}>
      <QrCode value={fuelCode} size={isShort ? 168 : 208} label="QR do código para abastecer" />
      <AppText variant="codeLarge" align="center">
        {groupCharacters(fuelCode)}
      </AppText>
      <KeyValueList items={details} />
    </Panel>
  );
}

function CancelButton({ reservation }) {
  return (
    <DestructiveRequestButton
      label="Cancelar código"
      message={`Ele deixa de valer e a reserva de ${formatCents(reservation.maxCents)} volta para o saldo.`}
      confirmLabel="Sim, cancelar"
      request={(api) => cancelFuelReservation(api, reservation.id)}
      onSuccess={useReservationCacheWriter()}
    />
  );
}

/** A whole screen for a reservation that was open when the phone last heard from the server. */
export default function OpenFuelCode({ reservation }) {
  const { display } = useDevice();
  const account = useAccount();
  const isReadOnly = useIsReadOnly();
  const serverTime = useServerTime();
  const isValid = serverTime < Date.parse(reservation.expiresAt);

  useFocusEffect(display.keepAwake);
  // Whoever holds a picture of the code can spend the reservation.
  useFocusEffect(display.preventCapture);

  return (
    <ScreenLayout isInverse title="Abastecer sem sinal">
      {isValid ? (
        <>
          <PageHeading
            title="Mostre ao frentista"
            description="Vale uma vez, em qualquer posto parceiro"
            align="center"
          />
          <CodePanel reservation={reservation} serverTime={serverTime} />
          <AppText variant="detail" align="center">
            Só mostre na hora de abastecer.{'\n'}
            {isReadOnly
              ? 'O comprovante chega quando o sinal voltar.'
              : 'O código já está salvo e abre sem internet.'}
          </AppText>
          <Spacer />
          {!isReadOnly && <CancelButton reservation={reservation} />}
        </>
      ) : (
        <EmptyState
          icon={TimerOff}
          tone="neutral"
          title="O código venceu"
          description="Se ele não foi usado, todo o valor reservado volta para o seu saldo."
        />
      )}
      <ReadOnlyBanner updatedAt={account?.serverTime} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingTop: spacing.xl, borderRadius: radii.heroPanel },
});
