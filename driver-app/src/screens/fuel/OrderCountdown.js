import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import { spacing } from '../../theme/layout';
import { formatCountdown } from '../../utils/dates';

const LABEL = 'Tempo para começar';

export default function OrderCountdown({ order, serverTime }) {
  const deadline = Date.parse(order.expiresAt);
  const durationMs = deadline - Date.parse(order.createdAt);
  const remainingMs = Math.min(deadline - serverTime, durationMs);

  return (
    <View style={styles.countdown}>
      <View accessible role="timer" style={styles.row}>
        <AppText variant="detail">{LABEL}</AppText>
        <AppText variant="codeMedium">{formatCountdown(Math.ceil(remainingMs / 1000))}</AppText>
      </View>
      <ProgressBar label={LABEL} progress={remainingMs / durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: 6, marginVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
