import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a permission or Face ID prompt, while the app is on screen.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
