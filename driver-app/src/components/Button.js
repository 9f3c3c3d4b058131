import { ActivityIndicator, Keyboard, Pressable, StyleSheet } from 'react-native';

import { colors } from '../theme/colors';
import { radii, shadows, sizes, spacing } from '../theme/layout';
import { useSurfaceColors } from '../theme/surface';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';

function getAppearance(variant, isDisabled, surfaceColors) {
  const { surface, surfaceMuted, border, text, textDisabled, accentText } = surfaceColors;
  if (isDisabled) {
    const fills = { primary: surfaceColors.accentDisabled, text: colors.transparent };
    return { fill: fills[variant] ?? surfaceMuted, content: textDisabled };
  }
  return {
    primary: {
      fill: colors.accent,
      pressedFill: colors.accentPressed,
      content: colors.text,
      frame: { boxShadow: shadows.accent },
    },
    secondary: {
      fill: surface,
      pressedFill: surfaceMuted,
      content: text,
      frame: { borderWidth: sizes.border, borderColor: border },
    },
    danger: { fill: colors.danger, pressedFill: colors.dangerPressed, content: colors.surface },
    text: { fill: colors.transparent, pressedFill: surfaceMuted, content: accentText },
  }[variant];
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  labelAlign = 'center',
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const surfaceColors = useSurfaceColors();
  const {
    fill,
    pressedFill = fill,
    content,
    frame,
  } = getAppearance(variant, isDisabled, surfaceColors);
  const isTextOnly = variant === 'text';
  // Large text needs the width that the icons and the padding would take.
  const { isLargeText } = useLayoutMetrics();
  const showsIcons = !isLoading && !isLargeText;

  function handlePress() {
    // The next screen's KeyboardAvoidingView would ignore a keyboard that is already open.
    if (variant === 'primary') Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        isLargeText && styles.largeText,
        isTextOnly && styles.textOnly,
        frame,
        { backgroundColor: pressed ? pressedFill : fill },
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {Icon && showsIcons && <Icon size={22} color={content} style={styles.icon} />}
      <AppText
        variant={isTextOnly ? 'value' : 'button'}
        align={labelAlign}
        style={{ color: content }}
      >
        {label}
      </AppText>
      {TrailingIcon && showsIcons && <TrailingIcon size={22} color={content} style={styles.icon} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  largeText: { paddingHorizontal: spacing.md },
  textOnly: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  icon: { flexShrink: 0 },
});
