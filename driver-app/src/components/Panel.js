import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { InverseSurfaceContext } from '../theme/surface';

export default function Panel({ isHighlighted = false, onPress, style, ...viewProps }) {
  const panelStyle = [styles.panel, isHighlighted && styles.highlighted, style];
  return (
    <InverseSurfaceContext value={false}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [panelStyle, pressed && styles.pressed]}
          {...viewProps}
        />
      ) : (
        <View style={panelStyle} {...viewProps} />
      )}
    </InverseSurfaceContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.highlight },
  pressed: { backgroundColor: colors.divider },
});
