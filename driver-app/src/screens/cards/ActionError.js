import { StyleSheet } from 'react-native';

import AlertBanner from '../../components/AlertBanner';
import { spacing } from '../../theme/layout';

/** Shows a failed call under the list row that made it. */
export default function ActionError({ error, title }) {
  return (
    error && <AlertBanner tone="danger" title={title} message={error.title} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
