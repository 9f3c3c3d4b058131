import { useState } from 'react';

import OptionCards from '../../../components/OptionCards';
import SectionHeader from '../../../components/SectionHeader';
import { capitaliseText } from '../../../utils/text';
import { formatBillDay } from '../billDates';
import ScheduleSheet from './ScheduleSheet';

/** Returns why the bill of `lookup` cannot be scheduled, or null. */
function getScheduleRestriction({ calendar, scheduledFor, amountRange }) {
  if (scheduledFor && !amountRange) return 'Já agendada';
  return calendar ? null : 'Só antes de vencer';
}

/** `scheduledFor` is a clearing day, or null to pay now. */
export default function PaymentDateOptions({ lookup, scheduledFor, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatDay = (date) => formatBillDay(date, lookup.lookupDate);
  const restriction = getScheduleRestriction(lookup);
  const scheduleText = scheduledFor ? capitaliseText(formatDay(scheduledFor)) : 'Escolha o dia';
  const options = [
    { value: 'now', label: 'Agora', description: `Compensa ${formatDay(lookup.clearingDate)}` },
    {
      value: 'schedule',
      label: 'Agendar',
      description: restriction ?? scheduleText,
      isDisabled: restriction !== null,
    },
  ];

  function confirmDate(date) {
    setIsSheetVisible(false);
    onChange(date);
  }

  return (
    <>
      <SectionHeader variant="label" title="Quando pagar" />
      <OptionCards
        label="Quando pagar"
        options={options}
        value={scheduledFor ? 'schedule' : 'now'}
        onChange={(value) => (value === 'now' ? onChange(null) : setIsSheetVisible(true))}
      />
      {isSheetVisible && (
        <ScheduleSheet
          lookup={lookup}
          initialDate={scheduledFor}
          onConfirm={confirmDate}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
