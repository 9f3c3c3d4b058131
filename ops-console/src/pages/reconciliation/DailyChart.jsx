import './DailyChart.css';

import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { formatCalendarDate, formatDayAndMonth } from '../../utils/dates';
import { sumField } from '../../utils/numbers';

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-text-secondary)', fontSize: 12 },
};

/** Stacks one bar for each of `series`, which is `{name, label, color}`, on each day. */
export default function DailyChart({ title, days, series, unit: { formatValue, formatTick } }) {
  const total = series.reduce((sum, { name }) => sum + sumField(days, name), 0);

  return (
    <figure className="daily-chart stack">
      <figcaption className="split-row">
        <div>
          <small>{title}</small>
          <strong>{formatValue(total)}</strong>
        </div>
        {series.length > 1 && (
          <ul className="row">
            {series.map(({ name, label, color }) => (
              <li key={name} style={{ '--series-color': color }}>
                {label}
              </li>
            ))}
          </ul>
        )}
      </figcaption>
      <BarChart data={days} responsive width="100%" height={220} aria-label={`${title} por dia`}>
        <CartesianGrid vertical={false} stroke="var(--color-divider)" />
        <XAxis {...AXIS_PROPS} dataKey="date" tickFormatter={formatDayAndMonth} minTickGap={28} />
        <YAxis {...AXIS_PROPS} tickFormatter={formatTick} width={56} />
        <Tooltip
          formatter={(value) => formatValue(value)}
          labelFormatter={formatCalendarDate}
          cursor={{ fill: 'var(--color-background)' }}
          contentStyle={{ border: 'var(--border)', borderRadius: 'var(--radius-control)' }}
          itemStyle={{ color: 'var(--color-text)', padding: 0 }}
          labelStyle={{ fontWeight: 600 }}
        />
        {series.map(({ name, label, color }) => (
          <Bar
            key={name}
            dataKey={name}
            name={label}
            fill={color}
            stackId="day"
            maxBarSize={40}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </figure>
  );
}
