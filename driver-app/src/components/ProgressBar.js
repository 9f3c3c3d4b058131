import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients } from '../theme/colors';
import { radii } from '../theme/layout';
import { useSurfaceColors } from '../theme/surface';

/** `progress` is clamped to the range 0 to 1. */
export default function ProgressBar({ progress, label }) {
  const surfaceColors = useSurfaceColors();
  const percentage = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { backgroundColor: surfaceColors.border }]}
    >
      <LinearGradient
        colors={gradients.progress}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { width: `${percentage}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
