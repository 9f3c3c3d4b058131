import { StatusBar } from 'expo-status-bar';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import Logo from '../../components/Logo';
import PageHeading from '../../components/PageHeading';
import RoadScene from '../../components/RoadScene';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';

/** Renders outside the navigator, so it cannot use `ScreenLayout`. */
export default function AppLockScreen({ onUnlockPress }) {
  const { height } = useWindowDimensions();
  const { isShort, isLargeText } = useLayoutMetrics();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false}>
        <RoadScene height={height * (isShort || isLargeText ? 0.45 : 0.66)}>
          <Logo hasWordmark />
        </RoadScene>
        <View style={styles.section}>
          <PageHeading
            title="Confirme que é você"
            description="Use a digital, o rosto ou o código que você usa para desbloquear o celular."
          />
        </View>
      </ScrollView>
      <Button icon={LockOpen} label="Desbloquear" onPress={onUnlockPress} style={styles.section} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  section: { marginHorizontal: spacing.gutter, marginVertical: spacing.lg },
});
