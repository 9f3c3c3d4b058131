import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import ListPanel from './ListPanel';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({ rowCount = 3, hasHeading = false, children }) {
  return (
    <SkeletonGroup>
      {children}
      {hasHeading && <Skeleton width={72} style={styles.heading} />}
      <ListPanel>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} />
            <View style={styles.texts}>
              <Skeleton width="75%" />
              <Skeleton width="48%" height={11} />
            </View>
            <Skeleton width={72} />
          </View>
        ))}
      </ListPanel>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
