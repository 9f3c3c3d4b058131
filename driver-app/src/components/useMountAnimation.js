import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

function createEntryAnimation(progress) {
  return Animated.timing(progress, {
    toValue: 1,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/**
 * Returns a value that `createAnimation` drives from 0, starting at mount.
 * Under reduced motion the value is set to 1 instead. `createAnimation` must be a stable reference.
 */
export function useMountAnimation(createAnimation = createEntryAnimation) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = createAnimation(progress);
    let isMounted = true;
    async function startAnimation() {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      if (!isMounted) return;
      if (isMotionReduced) progress.setValue(1);
      else animation.start();
    }
    startAnimation();
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [createAnimation, progress]);

  return progress;
}
