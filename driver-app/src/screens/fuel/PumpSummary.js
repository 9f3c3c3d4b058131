import { StyleSheet, View } from 'react-native';

import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { FUEL_TYPE_LABELS } from './fuelTypes';

/** The pump's number and the order's limit, large enough for the attendant to read. */
export default function PumpSummary({ order }) {
  const { isLargeText, isShort } = useLayoutMetrics();
  return (
    <View style={[styles.panel, !isLargeText && styles.row, isShort && styles.shortPanel]}>
      <View accessible style={styles.pump}>
        <AppText variant="label">Bomba</AppText>
        <AppText variant="numeral" color="highlight">
          {order.pumpNumber}
        </AppText>
      </View>
      {!isLargeText && <View style={styles.divider} />}
      <View accessible style={isLargeText ? styles.limitBelow : styles.limitBeside}>
        <AppText variant="label">{FUEL_TYPE_LABELS[order.fuelType]} até</AppText>
        <AmountText cents={order.maxCents} size="medium" align={isLargeText ? 'center' : 'left'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    columnGap: spacing.gutter,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderRadius: radii.heroPanel,
    backgroundColor: colors.surfaceInverseRaised,
  },
  shortPanel: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  pump: { alignItems: 'center' },
  divider: { width: 1, height: 72, backgroundColor: colors.borderOnInverse },
  limitBeside: { flex: 1, gap: spacing.xxs },
  limitBelow: { alignItems: 'center' },
});
