import { Animated, StyleSheet } from 'react-native';

import { spacing } from '../theme/layout';
import { useMountAnimation } from './useMountAnimation';

function createPulseAnimation(progress) {
  return Animated.loop(
    Animated.timing(progress, { toValue: 1, duration: 1400, useNativeDriver: true }),
  );
}

export default function SkeletonGroup({ style, children }) {
  const opacity = useMountAnimation(createPulseAnimation).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Carregando"
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
