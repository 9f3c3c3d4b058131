import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';

function FramingGuide({ path }) {
  return (
    <Svg
      aria-hidden
      viewBox="0 0 300 400"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path d={`M0 0h300v400H0z${path}`} fill={colors.scrim} fillRule="evenodd" />
      <Path d={path} fill="none" stroke={colors.accent} strokeWidth={3.5} />
    </Svg>
  );
}

/** Shows the camera or its picture in the sensor's 3:4 ratio, above `caption`. */
export default function PhotoFrame({ caption, guidePath, children }) {
  const { height } = useWindowDimensions();
  const { isShort, isLargeText } = useLayoutMetrics();
  const maxWidth = height * (isShort || isLargeText ? 0.36 : 0.44);

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { maxWidth }]}>
        {children}
        {guidePath && <FramingGuide path={guidePath} />}
      </View>
      <AppText variant="barTitle" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  frame: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInverseRaised,
  },
});
