import { StyleSheet, View } from 'react-native';

import Panel from '../../components/Panel';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { spacing } from '../../theme/layout';

const VALUE_WIDTHS = ['48%', '54%', '30%', '36%', '22%'];

export default function ReceiptSkeleton() {
  return (
    <SkeletonGroup>
      <Panel style={styles.panel}>
        <Skeleton width={100} height={28} />
        <Skeleton width="60%" height={38} />
        <Skeleton width="70%" />
        {VALUE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width="24%" />
            <Skeleton width={width} />
          </View>
        ))}
        <Skeleton width={92} height={92} />
      </Panel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.sm },
});
