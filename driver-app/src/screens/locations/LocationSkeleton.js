import { StyleSheet, View } from 'react-native';

import Panel from '../../components/Panel';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { spacing } from '../../theme/layout';

const CARD_COUNT = 3;

export default function LocationSkeleton({ children }) {
  return (
    <View style={styles.container}>
      {children}
      <SkeletonGroup>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Panel key={index}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="75%" />
            <View style={styles.row}>
              <Skeleton width="30%" height={30} />
              <Skeleton width="45%" height={24} />
            </View>
          </Panel>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
});
