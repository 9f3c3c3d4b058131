import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../theme/colors';

const MAX_SQUARE_SIDE = 264;
const CORNER_RADIUS = 22;
const CORNER_STROKE = 5;

export default function ScannerFrame({ shape, isBusy }) {
  const { width, height } = useWindowDimensions();
  const side = Math.min(MAX_SQUARE_SIDE, width * 0.68, height * 0.36);
  const size = shape === 'wide' ? styles.wide : { width: side, height: side };

  return (
    <View style={[styles.frame, size]}>
      <View style={[styles.corner, styles.topLeft]} />
      <View style={[styles.corner, styles.topRight]} />
      <View style={[styles.corner, styles.bottomRight]} />
      <View style={[styles.corner, styles.bottomLeft]} />
      {isBusy && (
        <ActivityIndicator aria-label="Conferindo o código" size="large" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  wide: { width: '100%', height: 128 },
  corner: {
    position: 'absolute',
    width: 52,
    height: 52,
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: CORNER_RADIUS,
    borderColor: colors.accent,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
});
