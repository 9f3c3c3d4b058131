import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../theme/layout';

/** Holds `revealView(viewRef)`, which scrolls down until that view is above the bottom edge. */
export const RevealViewContext = createContext(null);

/** A ScrollView in which a field's error cannot appear hidden under the footer or the keyboard. */
export default function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const isRevealScheduled = useRef(false);

  const revealView = useCallback((viewRef) => {
    // Of several errors in one frame, only the first is revealed.
    if (isRevealScheduled.current) return;
    isRevealScheduled.current = true;

    requestAnimationFrame(() => {
      isRevealScheduled.current = false;
      if (!viewRef.current) return;
      const scrollView = scrollViewRef.current;
      const viewportBottom = scrollView.getBoundingClientRect().bottom;
      const hiddenHeight = viewRef.current.getBoundingClientRect().bottom - viewportBottom;
      if (hiddenHeight > 0) {
        scrollView.scrollTo({
          y: scrollView.scrollTop + hiddenHeight + spacing.md,
          animated: false,
        });
      }
    });
  }, []);

  return (
    <RevealViewContext value={revealView}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...scrollViewProps} />
    </RevealViewContext>
  );
}
