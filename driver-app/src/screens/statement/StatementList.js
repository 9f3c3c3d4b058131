import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import PagedList from '../../components/PagedList';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import { formatDayHeading, toCalendarDate } from '../../utils/dates';
import StatementRow from './StatementRow';

// In screen heights. The default of 21 keeps about 250 rows mounted, too many for a cheap phone.
const WINDOW_SIZE = 7;

function TruncationNote() {
  return (
    <AppText variant="detail" align="center" style={styles.truncationNote}>
      As movimentações mais antigas aparecem quando houver sinal.
    </AppText>
  );
}

export default function StatementList({ statement, header, placeholder }) {
  const serverTime = useServerTime();
  const { items, days } = statement;
  const getDate = (index) => items[index] && toCalendarDate(items[index].createdAt);

  function renderItem({ item, index }) {
    const date = getDate(index);
    const dayProps = date !== getDate(index - 1) && {
      dayHeading: formatDayHeading(date, serverTime),
      closingBalanceCents: days.find((day) => day.date === date)?.closingBalanceCents,
    };
    return <StatementRow transaction={item} isLast={date !== getDate(index + 1)} {...dayProps} />;
  }

  return (
    <PagedList
      list={statement}
      header={header}
      placeholder={placeholder}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      {...(statement.isTruncated && { ListFooterComponent: TruncationNote })}
    />
  );
}

const styles = StyleSheet.create({
  truncationNote: { paddingBottom: spacing.sm },
});
