import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';
import FormScrollView from './FormScrollView';
import LightStatusBar from './LightStatusBar';
import PinnedFooter from './PinnedFooter';
import ScreenHeader from './ScreenHeader';
import { useScrollOverflow } from './useScrollOverflow';

/**
 * The frame of every screen: insets, keyboard avoidance, header, content and a pinned footer.
 * `header` replaces the header bar. `hero` does too, but scrolls and extends under the status bar.
 * `backdrop` is drawn behind everything. `refreshing` and `onRefresh` are RefreshControl's.
 */
export default function ScreenLayout({
  title,
  subtitle,
  leading,
  onLeadingPress,
  headerRight,
  header,
  hero,
  backdrop,
  footer,
  isInverse = false,
  isScrollable = true,
  onRefresh,
  refreshing = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [isOverflowing, overflowProps] = useScrollOverflow();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: hero ? 0 : insets.top,
    paddingBottom: isInTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const headerBar = header ?? (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      isLarge={isInTab}
      leading={leading}
      onLeadingPress={onLeadingPress}
      trailing={headerRight}
    />
  );

  return (
    <InverseSurfaceContext value={isInverse}>
      <View style={[styles.screen, isInverse && styles.inverse, safeAreaPadding]}>
        {isInverse || hero ? <LightStatusBar /> : null}
        {backdrop}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {hero ? null : headerBar}
          {isScrollable ? (
            <FormScrollView
              contentContainerStyle={styles.scrollContainer}
              refreshControl={
                onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
              }
              {...overflowProps}
            >
              {hero}
              <View style={[styles.content, styles.scrollContent, hero && styles.belowHero]}>
                {children}
              </View>
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? (
            <PinnedFooter isRaised={isOverflowing || !isScrollable}>{footer}</PinnedFooter>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </InverseSurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  inverse: { backgroundColor: colors.surfaceInverse },
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1, paddingTop: spacing.xxs, paddingBottom: spacing.md },
  belowHero: { paddingTop: spacing.gutter },
});
