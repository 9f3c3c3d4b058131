import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { colors } from '../../theme/colors';
import AppLockScreen from './AppLockScreen';
import { useAppLock } from './useAppLock';

/** Draws above an open sheet too. iOS cannot present a modal while a sibling modal is open. */
function WindowOverlay({ children }) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Desbloquear o Trecho"
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

/** Hides `children` while the app is locked. They stay mounted, so an open form keeps its text. */
export default function AppLock({ children }) {
  const { status, requestUnlock } = useAppLock();
  const isHidden = status !== 'unlocked';

  return (
    <View style={styles.page}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.page, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {status === 'locked' && (
        <WindowOverlay>
          <AppLockScreen onUnlockPress={requestUnlock} />
        </WindowOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
