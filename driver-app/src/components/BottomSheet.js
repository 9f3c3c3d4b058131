import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import PinnedFooter from './PinnedFooter';
import { useMountAnimation } from './useMountAnimation';
import { useScrollOverflow } from './useScrollOverflow';

// iOS aborts if a modal supports none of the orientations that its screen is locked to.
const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

function SheetSurface({ title, subtitle, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [isOverflowing, overflowProps] = useScrollOverflow();
  const translateY = useMountAnimation().interpolate({ inputRange: [0, 1], outputRange: [96, 0] });
  const position = {
    marginTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.sm,
    transform: [{ translateY }],
  };

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, position]}>
      <View style={styles.header}>
        <AppText variant="figure" role="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label="Fechar" onPress={onClose} />
      </View>
      <FormScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        {...overflowProps}
      >
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
        {children}
      </FormScrollView>
      {footer ? <PinnedFooter isRaised={isOverflowing}>{footer}</PinnedFooter> : null}
    </Animated.View>
  );
}

/**
 * iOS cannot present a modal while another is open or leaving. A sheet therefore closes without a
 * transition, and a second step changes the content of the same sheet.
 */
export default function BottomSheet({ isVisible, ...sheetProps }) {
  const { title, onClose } = sheetProps;
  // A tapped notification can open another screen, which the modal would cover.
  const isFocused = useIsFocused();
  if (!isVisible || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <InverseSurfaceContext value={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          <SheetSurface {...sheetProps} />
        </KeyboardAvoidingView>
      </InverseSurfaceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 10,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: 6 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
