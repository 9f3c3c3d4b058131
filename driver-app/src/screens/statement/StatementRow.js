import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import PanelRow from '../../components/PanelRow';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../theme/layout';
import { formatCents } from '../../utils/money';
import TransactionItem from '../transactions/TransactionItem';

/** Only a day's first row has `dayHeading` and `closingBalanceCents`. */
function StatementRow({ transaction, dayHeading, closingBalanceCents, isLast }) {
  const navigation = useNavigation();
  const hasBalance = closingBalanceCents !== undefined;

  return (
    <View style={isLast && styles.dayEnd}>
      {dayHeading && (
        <SectionHeader
          variant="label"
          title={dayHeading}
          detail={hasBalance && `Saldo ${formatCents(closingBalanceCents)}`}
          style={styles.dayHeader}
        />
      )}
      <PanelRow isFirst={Boolean(dayHeading)} isLast={isLast}>
        <TransactionItem
          transaction={transaction}
          onPress={() => navigation.navigate('Receipt', { transactionId: transaction.id })}
        />
      </PanelRow>
    </View>
  );
}

export default memo(StatementRow);

const styles = StyleSheet.create({
  dayHeader: { marginBottom: spacing.sm },
  dayEnd: { paddingBottom: spacing.md },
});
