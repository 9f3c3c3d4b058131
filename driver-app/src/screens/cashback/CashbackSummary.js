import AlertBanner from '../../components/AlertBanner';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import BarChart from '../../components/BarChart';
import HeroFigures from '../../components/HeroFigures';
import HeroPanel from '../../components/HeroPanel';
import Panel from '../../components/Panel';
import { formatMonthAbbreviation, formatMonthName } from '../../utils/dates';
import { CENTS_PER_REAL, formatCents } from '../../utils/money';
import { formatCompactNumber } from '../../utils/units';

function toBar({ month, amountCents }) {
  return {
    key: month,
    label: formatMonthAbbreviation(month),
    value: amountCents,
    valueLabel: formatCompactNumber(amountCents / CENTS_PER_REAL),
    description: `${formatMonthName(month)}: ${formatCents(amountCents)}`,
  };
}

export default function CashbackSummary({ summary }) {
  return (
    <>
      <HeroPanel>
        <AppText variant="label">Total que você ganhou</AppText>
        <AmountText cents={summary.totalCents} color="highlight" />
        <HeroFigures
          items={[
            { label: 'Já creditado', value: formatCents(summary.creditedCents) },
            { label: 'Pendente', value: formatCents(summary.pendingCents) },
          ]}
        />
      </HeroPanel>
      <Panel>
        <AppText variant="label">Por mês, em R$</AppText>
        <BarChart bars={summary.months.map(toBar)} />
      </Panel>
      <AlertBanner message="O valor depende do posto: até R$&nbsp;0,10 por litro de diesel, na conta em até 24 horas." />
    </>
  );
}
