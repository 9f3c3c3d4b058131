import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import { spacing } from '../../../theme/layout';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import { capitaliseText } from '../../../utils/text';
import { addToDate, isClearingDay } from '../billDates';
import CalendarDay from './CalendarDay';

const WEEKDAY_NAMES = ['Dom', 'Seg', 'Ter', 'Qua', 'Qui', 'Sex', 'Sáb'];
const WEEK_LENGTH = WEEKDAY_NAMES.length;

/** Returns the month's dates by week, from Sunday, with null for a day of another month. */
function listWeeks(monthStart) {
  const offset = dayjs(monthStart).day();
  const weekCount = Math.ceil((offset + dayjs(monthStart).daysInMonth()) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAY_NAMES.map((_name, dayIndex) => {
      const date = addToDate(monthStart, weekIndex * WEEK_LENGTH + dayIndex - offset, 'day');
      return dayjs(date).isSame(monthStart, 'month') ? date : null;
    }),
  );
}

export default function ScheduleCalendar({
  calendar,
  selectedDate,
  executionDate,
  dueDate,
  onSelect,
}) {
  const { isNarrow } = useLayoutMetrics();
  const [monthStart, setMonthStart] = useState(dayjs(selectedDate).format('YYYY-MM-01'));
  const nextMonthStart = addToDate(monthStart, 1, 'month');

  const renderDay = (date, dayIndex) => (
    <View key={dayIndex} style={styles.cell}>
      {date && (
        <CalendarDay
          date={date}
          isDisabled={date < calendar.firstDate || date > calendar.lastDate}
          isSelected={date === selectedDate}
          isExecutionDate={date === executionDate}
          isDueDate={date === dueDate}
          hasClearing={isClearingDay(date, calendar)}
          onPress={() => onSelect(date)}
        />
      )}
    </View>
  );

  return (
    <Panel style={[styles.panel, isNarrow && styles.fullWidth]}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Mês anterior"
          isDisabled={monthStart <= calendar.firstDate}
          onPress={() => setMonthStart(addToDate(monthStart, -1, 'month'))}
        />
        <AppText variant="barTitle" role="heading" align="center" style={styles.cell}>
          {capitaliseText(dayjs(monthStart).format('MMMM YYYY'))}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Próximo mês"
          isDisabled={nextMonthStart > calendar.lastDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="tab"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Dia do pagamento">
        {listWeeks(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.xs },
  // Seven touch targets need the gutters of a small phone.
  fullWidth: { marginHorizontal: -spacing.gutter, borderRadius: 0, borderWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
