import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import AmountEntry, { buildAmountPreset } from '../../../components/AmountEntry';
import ScreenLayout from '../../../components/ScreenLayout';
import Tag from '../../../components/Tag';
import { formatCents } from '../../../utils/money';
import { capitaliseText } from '../../../utils/text';
import PinActionFooter from '../../payment/PinActionFooter';
import { LIMIT_PERIODS } from './limitPeriods';
import { useLimitChange } from './useLimitChange';

const PRESET_CENTS = { daily: [100_000, 500_000, 1_000_000], night: [0, 50_000, 100_000] };
const INCREASE_TAG = { tone: 'warning', icon: Clock, label: 'Vale daqui a 24 horas' };
const REDUCTION_TAG = { tone: 'success', icon: Zap, label: 'Vale na hora' };

export default function PixLimitEditScreen({ navigation, route }) {
  const { period, limitCents: currentCents, maxLimitCents } = route.params.limit;
  const title = capitaliseText(LIMIT_PERIODS[period].name);
  // Zero is a valid limit, so null marks that nothing has been entered.
  const [enteredCents, setEnteredCents] = useState(null);
  const limitCents = enteredCents ?? 0;
  const isIncrease = limitCents > currentCents;
  const error = limitCents > maxLimitCents ? `O máximo é ${formatCents(maxLimitCents)}.` : null;
  const change = useLimitChange({
    period,
    limitCents,
    description: `${title} de ${formatCents(limitCents)}`,
    successText: isIncrease ? 'Aumento pedido. Ele vale em 24 horas.' : 'Limite alterado.',
    onSuccess: navigation.goBack,
  });

  const footer = (
    <PinActionFooter
      action={change}
      label={isIncrease ? 'Pedir aumento' : 'Salvar limite'}
      isDisabled={enteredCents === null || error !== null}
    />
  );

  return (
    <ScreenLayout title={title} footer={footer}>
      <AmountEntry
        label="Novo limite"
        cents={limitCents}
        caption={`Limite atual: ${formatCents(currentCents)}`}
        error={error}
        tag={<Tag {...(isIncrease ? INCREASE_TAG : REDUCTION_TAG)} />}
        presets={PRESET_CENTS[period].map(buildAmountPreset)}
        note={LIMIT_PERIODS[period].scope}
        onChange={setEnteredCents}
      />
    </ScreenLayout>
  );
}
