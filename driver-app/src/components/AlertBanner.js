import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import BoldText from './BoldText';
import Button from './Button';
import { useAnnouncement } from './useAnnouncement';

const defaultIcons = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** `title`, `message` and `children` flow as one paragraph, with the title in bold. */
export default function AlertBanner({
  tone = 'info',
  icon: Icon = defaultIcons[tone] ?? Info,
  title,
  message,
  actionLabel,
  onActionPress,
  style,
  children,
}) {
  const { foreground, background } = tones[tone];
  const { isLargeText } = useLayoutMetrics();
  const isAlert = tone === 'danger' || tone === 'warning';
  const plainTexts = [title, message, children].filter((part) => typeof part === 'string');
  useAnnouncement(isAlert ? plainTexts.join(' ') : null);

  return (
    <InverseSurfaceContext value={false}>
      <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
        {!isLargeText && <Icon size={19} color={colors[foreground]} />}
        <View style={styles.body}>
          <AppText variant="detail" color={foreground} role={isAlert ? 'alert' : undefined}>
            {title ? <BoldText>{title} </BoldText> : null}
            {message}
            {children}
          </AppText>
          {actionLabel ? (
            <Button
              variant="text"
              label={actionLabel}
              labelAlign="left"
              onPress={onActionPress}
              style={[styles.action, !isLargeText && styles.compactAction]}
            />
          ) : null}
        </View>
      </View>
    </InverseSurfaceContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
  compactAction: { marginTop: -6, marginBottom: -spacing.md },
});
