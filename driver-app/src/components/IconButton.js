import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useSurfaceColors } from '../theme/surface';

/** `isFlush` aligns the glyph, not the touch target, with the right edge of a row. */
export default function IconButton({
  icon: Icon,
  label,
  onPress,
  hasBadge = false,
  isFlush = false,
  isSelected = false,
  isDisabled = false,
  style,
}) {
  const surfaceColors = useSurfaceColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: surfaceColors.surfaceMuted },
        isFlush && styles.flush,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={24} color={isSelected ? colors.text : surfaceColors.text} />
      {hasBadge && <View style={styles.badge} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  flush: { marginHorizontal: -spacing.md },
  selected: { backgroundColor: colors.accentSoft },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentPressed,
  },
});
