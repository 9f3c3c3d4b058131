import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients } from '../theme/colors';
import { spacing } from '../theme/layout';
import { useSurfaceColors } from '../theme/surface';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';

const EDGE_HEIGHT = 16;

/** The actions under scrolling content. `isRaised` draws an edge, to show that content continues. */
export default function PinnedFooter({ isRaised, children }) {
  const { isShort } = useLayoutMetrics();
  const { border } = useSurfaceColors();

  return (
    <View style={[styles.footer, isShort && styles.shortFooter]}>
      {isRaised && (
        <LinearGradient
          colors={gradients.edgeShadow}
          style={[styles.edge, { borderColor: border }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  shortFooter: { gap: spacing.sm, paddingVertical: 7 },
  edge: {
    position: 'absolute',
    top: -EDGE_HEIGHT,
    right: 0,
    left: 0,
    height: EDGE_HEIGHT,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
});
