import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatRelativeDateTime } from '../../utils/dates';

const AUTHOR_LABELS = { driver: 'Você', staff: 'Equipe Trecho' };

export default function TicketMessage({ message: { author, text, createdAt }, serverTime }) {
  const { isLargeText } = useLayoutMetrics();

  return (
    <View accessible style={[styles.bubble, styles[author], !isLargeText && styles.inset]}>
      <AppText variant="caption" color="textSecondary">
        {AUTHOR_LABELS[author]} · {formatRelativeDateTime(createdAt, serverTime)}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  inset: { maxWidth: '88%' },
  driver: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentTint,
  },
  staff: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
