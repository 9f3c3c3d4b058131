import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import AppText from './AppText';

/** The secondary figures at the foot of a HeroPanel. */
export default function HeroFigures({ items }) {
  return (
    <View style={styles.row}>
      {items.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.item}
        >
          <AppText variant="detail">{label}</AppText>
          <AppText variant="value">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    marginTop: spacing.md,
  },
  item: { maxWidth: '100%' },
});
