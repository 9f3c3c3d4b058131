import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { useServerTime } from '../../hooks/useServerTime';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { formatQuantity } from '../../utils/units';

function CashbackNotice({ fuel: { cashbackCents, cashbackStatus, cashbackCreditAt } }) {
  const serverTime = useServerTime();

  if (cashbackStatus === 'cancelled') {
    return (
      <AppText variant="detail" align="center">
        O cashback de {formatCents(cashbackCents)} foi cancelado com o estorno.
      </AppText>
    );
  }
  return (
    <View accessible style={styles.cashback}>
      <HandCoins size={26} color={colors.success} />
      <View style={styles.cashbackTexts}>
        <AppText variant="heading" color="success">
          {formatCents(cashbackCents)} de cashback
        </AppText>
        <AppText variant="detail" color="success">
          {cashbackStatus === 'pending'
            ? `Pendente. Cai na conta ${formatRelativeDateTime(cashbackCreditAt, serverTime)}.`
            : 'Creditado. Já está na sua conta.'}
        </AppText>
      </View>
    </View>
  );
}

function OdometerLink({ fuel: { orderId, odometerKm } }) {
  const navigation = useNavigation();
  const texts =
    odometerKm === null
      ? { title: 'Anotar quilometragem', subtitle: 'Veja quantos km faz por litro' }
      : { title: formatQuantity(odometerKm, 'km'), subtitle: 'Corrigir quilometragem' };

  return (
    <ListPanel>
      <ListItem
        icon={Gauge}
        tone="accent"
        onPress={() => navigation.navigate('Odometer', { orderId })}
        {...texts}
      />
    </ListPanel>
  );
}

/** What only the driver sees of a fill-up: it is outside the shared image. */
export default function FuelReceiptExtras({ receipt: { status, amountCents, fuel } }) {
  const isCompleted = status === 'completed';
  const releasedCents = fuel.maxCents - amountCents;

  return (
    <>
      {fuel.cashbackStatus && <CashbackNotice fuel={fuel} />}
      {isCompleted && releasedCents > 0 && (
        <AppText variant="detail" align="center">
          {formatCents(releasedCents)} da reserva já voltaram ao seu saldo.
        </AppText>
      )}
      {isCompleted && fuel.fuelType !== 'other' && <OdometerLink fuel={fuel} />}
    </>
  );
}

const styles = StyleSheet.create({
  cashback: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.successTint,
  },
  cashbackTexts: { flex: 1 },
});
