import { useState } from 'react';

import AppText from '../../components/AppText';
import BarChart from '../../components/BarChart';
import Divider from '../../components/Divider';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import SectionHeader from '../../components/SectionHeader';
import SegmentedControl from '../../components/SegmentedControl';
import { formatMonthAbbreviation, formatMonthName } from '../../utils/dates';
import { CENTS_PER_REAL, formatCents, formatFigure } from '../../utils/money';
import { capitaliseText } from '../../utils/text';
import {
  formatCompactNumber,
  formatNumber,
  formatWholeLitres,
  MILLILITRES_PER_LITRE,
} from '../../utils/units';
import { formatCentsPerLitre } from '../fuel/pricing';
import { formatCentsPerKm, formatKmPerLitre } from './economyText';

/** The charted fields of a month. */
const METRICS = {
  litresMilli: {
    label: 'Litros',
    name: 'Diesel',
    unit: 'litros',
    formatValue: formatWholeLitres,
    formatBarLabel: (litresMilli) => formatCompactNumber(litresMilli / MILLILITRES_PER_LITRE),
  },
  spentCents: {
    label: 'Gasto',
    name: 'Gasto',
    unit: 'R$',
    formatValue: formatCents,
    formatBarLabel: (cents) => formatCompactNumber(cents / CENTS_PER_REAL),
  },
  averagePriceCents: {
    label: 'Preço',
    name: 'Preço médio',
    unit: 'R$ por litro',
    formatValue: formatCentsPerLitre,
    formatBarLabel: formatFigure,
  },
  kmPerLitre: {
    label: 'km/L',
    name: 'Média',
    unit: 'km por litro',
    formatValue: formatKmPerLitre,
    formatBarLabel: (kmPerLitre) => formatNumber(kmPerLitre, 2),
  },
};

const METRIC_OPTIONS = Object.entries(METRICS).map(([value, { label }]) => ({ value, label }));

function toBar(summary, field) {
  const { formatValue, formatBarLabel } = METRICS[field];
  const { month, [field]: value } = summary;
  return {
    key: month,
    label: formatMonthAbbreviation(month),
    value: value ?? 0,
    valueLabel: value == null ? '–' : formatBarLabel(value),
    description: `${formatMonthName(month)}: ${value == null ? 'sem dados' : formatValue(value)}`,
  };
}

function listFigures(summary) {
  return [
    { label: 'Abastecimentos', value: summary.fillUpCount },
    ...Object.entries(METRICS)
      .filter(([field]) => summary[field] != null)
      .map(([field, { name, formatValue }]) => ({
        label: name,
        value: formatValue(summary[field]),
      })),
    summary.centsPerKm != null && { label: 'Custo', value: formatCentsPerKm(summary.centsPerKm) },
  ];
}

export default function MonthlyEconomy({ months }) {
  const [field, setField] = useState('litresMilli');
  const [selectedMonth, setSelectedMonth] = useState(null);
  const summary = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  const { name, unit } = METRICS[field];

  return (
    <>
      <SegmentedControl
        label="Gráfico"
        options={METRIC_OPTIONS}
        value={field}
        onChange={setField}
      />
      <Panel>
        <AppText variant="label">
          {name}, em {unit}
        </AppText>
        <BarChart
          bars={months.map((monthSummary) => toBar(monthSummary, field))}
          selectedKey={summary.month}
          onSelect={setSelectedMonth}
        />
        <Divider />
        <SectionHeader title={capitaliseText(formatMonthName(summary.month))} />
        <KeyValueList items={listFigures(summary)} />
      </Panel>
    </>
  );
}
