import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../theme/colors';
import { skyPalettes } from '../theme/illustration';
import { radii, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';
import { getDayPeriod } from '../utils/dates';
import TruckDrawing from './TruckDrawing';

const SCENE_WIDTH = 390;
const LANDSCAPE_HEIGHT = 250;
const ROAD_AND_TRUCK_HEIGHT = 130;
const STARS = [
  { cx: 300, cy: 110, r: 1.5 },
  { cx: 120, cy: 14, r: 1 },
  { cx: 262, cy: 60, r: 1.5 },
  { cx: 350, cy: 138, r: 1 },
  { cx: 378, cy: 82, r: 1 },
  { cx: 215, cy: 34, r: 1.5 },
  { cx: 316, cy: 172, r: 1 },
];

function Sky({ period, scale, topInset }) {
  return (
    <Svg width={SCENE_WIDTH * scale} height={180 * scale} viewBox={`0 0 ${SCENE_WIDTH} 180`}>
      <G fill={colors.surface} opacity={skyPalettes[period].starOpacity}>
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} />
        ))}
      </G>
      <G transform={`translate(342 ${topInset / scale + 42})`}>
        {period === 'night' && (
          <Path
            d="M0-20A20 20 0 1 0 18 9 17.5 17.5 0 0 1 0-20z"
            fill={colors.textOnInverseHighlight}
          />
        )}
        {period === 'day' && <Sun radius={20} />}
      </G>
    </Svg>
  );
}

function Sun({ radius, ...centre }) {
  return (
    <G fill={colors.highlight}>
      <Circle {...centre} r={radius * 1.5} opacity={0.16} />
      <Circle {...centre} r={radius} />
    </G>
  );
}

/** The origin is the bottom left corner, so that `truckScale` shrinks everything towards it. */
function Landscape({ period, scale, truckScale }) {
  const { farHills, nearHills } = skyPalettes[period];
  const roadY = -50 * truckScale;
  return (
    <Svg
      width={SCENE_WIDTH * scale}
      height={LANDSCAPE_HEIGHT * scale}
      viewBox={`0 ${-LANDSCAPE_HEIGHT} ${SCENE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      style={styles.landscape}
    >
      {(period === 'dawn' || period === 'dusk') && (
        <Sun cx={386 - 100 * truckScale} cy={-172 * truckScale} radius={50 * truckScale} />
      )}
      <G transform={`scale(1 ${truckScale})`}>
        <Path d="M0-146l22-4 16-26h84l20 30 70 16 70-4 24-22h84V0H0z" fill={farHills} />
        <Path d="M0-94q70-30 160-2t230-10V0H0z" fill={nearHills} />
      </G>
      <Rect y={roadY} width={SCENE_WIDTH} height={-roadY} fill={colors.surfaceInverse} />
      <Rect y={roadY} width={SCENE_WIDTH} height={2} fill={colors.borderOnInverse} />
      <Path
        d={`M-10 ${roadY * 0.4}h410`}
        stroke={colors.highlight}
        strokeWidth={3}
        strokeDasharray="30 22"
      />
      <TruckDrawing centreX={171} chassisY={roadY} scale={truckScale} />
    </Svg>
  );
}

/** The sign-in illustration. It grows past `height` when `children` would reach the truck. */
export default function RoadScene({ height, period = getDayPeriod(), truckScale = 1, children }) {
  const insets = useSafeAreaInsets();
  const scale = useWindowDimensions().width / SCENE_WIDTH;
  const { sky } = skyPalettes[period];
  const frame = {
    minHeight: height,
    paddingTop: insets.top + spacing.sm,
    paddingBottom: ROAD_AND_TRUCK_HEIGHT * truckScale * scale,
    backgroundColor: sky[0],
  };

  return (
    <LinearGradient colors={sky} locations={[0, 0.46, 0.82]} style={[styles.scene, frame]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Sky period={period} scale={scale} topInset={insets.top} />
        <Landscape period={period} scale={scale} truckScale={truckScale} />
      </View>
      <InverseSurfaceContext value>{children}</InverseSurfaceContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  landscape: { position: 'absolute', bottom: 0 },
});
