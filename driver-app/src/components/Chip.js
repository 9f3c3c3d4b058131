import { Pressable, StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import AppText from './AppText';

export default function Chip({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  isMuted = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      hitSlop={isMuted ? spacing.xs : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isMuted && styles.muted,
        (isSelected || pressed) && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {Icon && <Icon size={18} color={colors.text} />}
      <AppText variant="detailStrong" align="center">
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={16} color={colors.text} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  muted: { minHeight: 40, borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.accentPressed, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
});
