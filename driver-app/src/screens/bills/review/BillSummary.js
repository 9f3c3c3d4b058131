import { StyleSheet, View } from 'react-native';

import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import KeyValueList from '../../../components/KeyValueList';
import Panel from '../../../components/Panel';
import Tag from '../../../components/Tag';
import { spacing } from '../../../theme/layout';
import { formatCents } from '../../../utils/money';
import { getDueTag } from '../billDates';
import { buildChargeRows, buildPayeeRow } from '../billRows';

const NO_ADJUSTMENTS = { fineCents: 0, interestCents: 0, discountCents: 0 };

export default function BillSummary({ lookup, totalCents }) {
  // The issuer's adjustments do not add up to an amount that the driver chose.
  const charges = totalCents === lookup.totalCents ? lookup : { ...lookup, ...NO_ADJUSTMENTS };
  const rows = [
    buildPayeeRow(lookup),
    ...buildChargeRows(charges),
    { label: 'Tarifa', value: formatCents(0) },
  ];

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="label">Total a pagar</AppText>
        {lookup.dueDate && <Tag {...getDueTag(lookup.dueDate, lookup.lookupDate)} />}
      </View>
      <AmountText cents={totalCents} />
      <KeyValueList items={rows} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
