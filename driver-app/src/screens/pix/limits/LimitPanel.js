import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import AlertBanner from '../../../components/AlertBanner';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import BoldText from '../../../components/BoldText';
import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import Panel from '../../../components/Panel';
import ProgressBar from '../../../components/ProgressBar';
import { useServerTime } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme/layout';
import { formatRelativeDateTime } from '../../../utils/dates';
import { formatCents } from '../../../utils/money';
import PaymentAlert from '../../payment/PaymentAlert';
import PinSheet from '../../payment/PinSheet';
import { LIMIT_PERIODS } from './limitPeriods';
import { useLimitChange } from './useLimitChange';

export default function LimitPanel({ limit }) {
  const navigation = useNavigation();
  const serverTime = useServerTime();
  const { period, limitCents, usedCents, remainingCents, pendingIncrease } = limit;
  const { icon, tone, name, scope } = LIMIT_PERIODS[period];
  const cancellation = useLimitChange({
    period,
    limitCents,
    description: `Cancelar o aumento do ${name}`,
    successText: 'Aumento cancelado.',
  });

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.figure}>
          <AppText variant="label" role="heading">
            {name}
          </AppText>
          <AmountText cents={limitCents} size="medium" />
        </View>
        <IconTile icon={icon} tone={tone} />
      </View>
      {limit.isInForce && (
        <View style={styles.usage}>
          <ProgressBar
            label={`Uso do ${name}`}
            progress={limitCents ? usedCents / limitCents : 1}
          />
          <View style={styles.usageTexts}>
            <AppText variant="detail">Usado: {formatCents(usedCents)}</AppText>
            <AppText variant="detailStrong">Livre: {formatCents(remainingCents)}</AppText>
          </View>
        </View>
      )}
      <AppText variant="detail">{scope}</AppText>
      {pendingIncrease && (
        <AlertBanner
          icon={Clock}
          actionLabel={cancellation.isDisabled ? undefined : 'Cancelar aumento'}
          onActionPress={cancellation.requestPin}
        >
          Sobe para <BoldText>{formatCents(pendingIncrease.limitCents)}</BoldText>{' '}
          {formatRelativeDateTime(pendingIncrease.effectiveAt, serverTime)}.
        </AlertBanner>
      )}
      <PaymentAlert payment={{ error: cancellation.error }} />
      <Button
        variant="secondary"
        label={`Alterar ${name}`}
        isDisabled={cancellation.isDisabled}
        onPress={() => navigation.navigate('PixLimitEdit', { limit })}
      />
      <PinSheet {...cancellation.pinSheetProps} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, gap: spacing.xxs },
  usage: { gap: spacing.sm },
  usageTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
