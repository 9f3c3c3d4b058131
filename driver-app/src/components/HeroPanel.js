import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, gradients } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';

const ROAD_PATH = 'M150 -6C104 16 104 52 98 92S78 164 52 204';

/** The dark card that holds a screen's key figure. */
export default function HeroPanel({ style, children }) {
  return (
    <LinearGradient
      colors={gradients.inverse}
      locations={[0, 0.3, 0.78, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, style]}
    >
      <View aria-hidden style={styles.road}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 140 190"
          preserveAspectRatio="none"
          fill="none"
        >
          <Path d={ROAD_PATH} stroke={colors.surface} strokeOpacity={0.06} strokeWidth={46} />
          <Path
            d={ROAD_PATH}
            stroke={colors.highlight}
            strokeOpacity={0.3}
            strokeWidth={2.5}
            strokeDasharray="11 11"
          />
        </Svg>
      </View>
      <InverseSurfaceContext value>{children}</InverseSurfaceContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.heroPanel,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInverse,
  },
  road: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 140, pointerEvents: 'none' },
});
