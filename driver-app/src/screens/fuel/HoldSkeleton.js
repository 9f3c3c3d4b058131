import { StyleSheet } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import { radii, spacing } from '../../theme/layout';

/** The outline of an order or a fuel code. */
export default function HoldSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={112} height={112} radius={radii.pill} />
      <Skeleton width="65%" height={32} />
      <Skeleton width="80%" height={18} />
      <Skeleton height={120} radius={radii.heroPanel} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: spacing.lg },
});
