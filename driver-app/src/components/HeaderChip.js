import { StyleSheet } from 'react-native';

import { spacing } from '../theme/layout';
import Chip from './Chip';

/** A Chip for a ScreenLayout's `headerRight`, aligned with the gutter. */
export default function HeaderChip(chipProps) {
  return <Chip isMuted style={styles.chip} {...chipProps} />;
}

const styles = StyleSheet.create({
  chip: { marginHorizontal: spacing.md },
});
