import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../theme/colors';
import { sizes } from '../theme/layout';

/** The dashed line is drawn in SVG, so that it is identical on both platforms. */
export default function Divider({ isDashed = false }) {
  if (!isDashed) return <View style={styles.solid} />;
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={colors.border} strokeDasharray="3 3" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  solid: { height: sizes.border, backgroundColor: colors.divider },
});
