import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import IconTile from './IconTile';
import { useAnnouncement } from './useAnnouncement';

export default function ToastMessage({ icon, tone, toast }) {
  const { text1: title, text2: message, isVisible } = toast;
  const { isLargeText } = useLayoutMetrics();
  useAnnouncement(isVisible ? [title, message].filter(Boolean).join('. ') : null);
  if (!title) return null;

  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={styles.toast}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={32} isRound />}
      <View style={styles.texts}>
        <AppText variant="value" color="textOnInverse">
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color="textOnInverseSecondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverseRaised,
    boxShadow: shadows.card,
  },
  texts: { flex: 1 },
});
