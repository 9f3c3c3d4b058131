import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../theme/colors';
import { radii } from '../theme/layout';

export default function IconTile({ icon: Icon, tone = 'neutral', size = 44, isRound = false }) {
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.pill : radii.field };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon size={Math.max(18, size / 2)} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
