import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import { RevealViewContext } from './FormScrollView';
import { useAnnouncement } from './useAnnouncement';

export default function FieldError({ message }) {
  const { isLargeText } = useLayoutMetrics();
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef(null);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View
      ref={viewRef}
      accessible
      role="alert"
      onLayout={() => revealView?.(viewRef)}
      style={styles.row}
    >
      {!isLargeText && <CircleAlert size={16} color={colors.danger} style={styles.icon} />}
      <AppText variant="detailStrong" color="danger">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  icon: { flexShrink: 0, marginTop: 2 },
});
