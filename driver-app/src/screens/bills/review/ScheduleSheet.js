import { useState } from 'react';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import { formatCalendarDate } from '../../../utils/dates';
import { formatBillDay, getExecutionDate } from '../billDates';
import ScheduleCalendar from './ScheduleCalendar';

function getDefaultDate({ dueDate, calendar }) {
  if (!dueDate) return getExecutionDate(calendar.firstDate, calendar);
  const isDueDateInRange = dueDate >= calendar.firstDate && dueDate <= calendar.lastDate;
  return isDueDateInRange ? dueDate : calendar.lastDate;
}

export default function ScheduleSheet({ lookup, initialDate, onConfirm, onClose }) {
  const { calendar, dueDate, lookupDate } = lookup;
  const { isLargeText } = useLayoutMetrics();
  const [selectedDate, setSelectedDate] = useState(initialDate ?? getDefaultDate(lookup));
  const executionDate = getExecutionDate(selectedDate, calendar);
  const isMoved = executionDate !== selectedDate;
  const outcome = `${isMoved ? 'Não é dia útil. ' : ''}Pagamos ${formatBillDay(executionDate, lookupDate)}.`;
  useAnnouncement(outcome);

  const footer = (
    <>
      <AppText variant="detailStrong" color={isMoved ? 'warning' : 'text'} align="center">
        {outcome}
      </AppText>
      <Button label="Usar este dia" onPress={() => onConfirm(executionDate)} />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title="Escolha o dia"
      subtitle={!isLargeText && dueDate && `Vence em ${formatCalendarDate(dueDate)}`}
      footer={footer}
      onClose={onClose}
    >
      <ScheduleCalendar
        calendar={calendar}
        selectedDate={selectedDate}
        executionDate={executionDate}
        dueDate={dueDate}
        onSelect={setSelectedDate}
      />
    </BottomSheet>
  );
}
