import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { sizes } from '../theme/layout';
import { toastConfig } from './toastConfig';

/** Returns false, so that the touch still reaches its target. */
function hideToastOnTouch() {
  Toast.hide();
  return false;
}

/** Shows toasts over `children`, clear of the header's buttons, until the next touch at most. */
export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View onStartShouldSetResponderCapture={hideToastOnTouch} style={styles.host}>
      {children}
      <Toast config={toastConfig} swipeable={false} topOffset={insets.top + sizes.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
