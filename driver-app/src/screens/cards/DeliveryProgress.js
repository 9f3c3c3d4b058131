import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import Tag from '../../components/Tag';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { DELIVERY_STAGES } from './deliveryStages';

export default function DeliveryProgress({ title, shippingStatus }) {
  const { isLargeText } = useLayoutMetrics();
  const currentStage = DELIVERY_STAGES[shippingStatus];
  const namedStages = isLargeText ? [currentStage] : Object.values(DELIVERY_STAGES);

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Tag {...currentStage.tag} />
      </View>
      <ProgressBar label="Andamento da entrega" progress={currentStage.progress} />
      <View aria-hidden style={styles.row}>
        {namedStages.map((stage) => (
          <AppText key={stage.name} variant={stage === currentStage ? 'detailStrong' : 'detail'}>
            {stage.name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
