import './forms/controls.css';

import { getRecentPeriod } from '../utils/dates';
import DebouncedInput from './DebouncedInput';
import SegmentedControl from './SegmentedControl';

const PRESET_DAY_COUNTS = [7, 30, 90];
const BOUND_LABELS = { from: 'De', to: 'Até' };

export default function PeriodFilter({ period, onChange }) {
  const selectedDayCount = PRESET_DAY_COUNTS.find((dayCount) => {
    const { from, to } = getRecentPeriod(dayCount);
    return from === period.from && to === period.to;
  });

  return (
    <div className="row">
      <SegmentedControl
        label="Período"
        options={PRESET_DAY_COUNTS.map((dayCount) => [dayCount, `${dayCount} dias`])}
        value={selectedDayCount}
        onChange={(dayCount) => onChange(getRecentPeriod(dayCount))}
      />
      {Object.entries(BOUND_LABELS).map(([bound, label]) => (
        <label key={bound} className="control">
          <span>{label}</span>
          <DebouncedInput
            type="date"
            max="9999-12-31"
            value={period[bound]}
            onChange={(date) => date && onChange({ [bound]: date })}
          />
        </label>
      ))}
    </div>
  );
}
