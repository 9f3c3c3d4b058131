import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme/layout';
import { formatCents } from '../../utils/money';

export default function BalanceAfterPayment({ label, amountCents }) {
  const account = useAccount();
  if (!account || account.availableCents < amountCents) return null;
  return (
    <View accessible style={styles.row}>
      <AppText variant="detail">{label}</AppText>
      <AppText variant="value">{formatCents(account.availableCents - amountCents)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
