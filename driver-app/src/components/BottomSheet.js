import X from 'lucide-react-native/icons/x';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';
import AppText from './AppText';
import IconButton from './IconButton';
import { useMountAnimation } from './useMountAnimation';

function SheetSurface({ title, subtitle, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const translateY = useMountAnimation().interpolate({ inputRange: [0, 1], outputRange: [96, 0] });
  const position = {
    marginTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.xs,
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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.section}
      >
        {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
        {children}
      </ScrollView>
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </Animated.View>
  );
}

/** Closes without a transition, because iOS cannot present a modal while another is leaving. */
export default function BottomSheet({ isVisible, ...sheetProps }) {
  const { title, onClose } = sheetProps;
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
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
    alignItems: 'center',
    paddingTop: 10,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
