import { formatCalendarDate } from '../utils/dates';
import { formatCents, sumField } from '../utils/numbers';
import DataTable from './DataTable';

/** A row for each day, and their totals. Each field is `{name, label, formatValue?}`. */
export default function DailyTable({ label, fields, days }) {
  const columns = [
    { header: 'Dia', renderCell: ({ date }) => (date ? formatCalendarDate(date) : 'Total') },
    ...fields.map(({ name, label: header, formatValue = formatCents }) => ({
      header,
      align: 'end',
      renderCell: (day) => formatValue(day[name]),
    })),
  ];
  const totalRow = Object.fromEntries(fields.map(({ name }) => [name, sumField(days, name)]));

  return (
    <DataTable
      label={label}
      columns={columns}
      rows={days}
      totalRow={totalRow}
      isDense
      getRowKey={(day) => day.date}
    />
  );
}
