import { StyleSheet, Text } from 'react-native';

import { useSurfaceColors } from '../theme/surface';
import { getMaxFontScale, textVariants } from '../theme/typography';

const defaultColors = { detail: 'textSecondary', label: 'textSecondary' };

/** `variant` is a key of `textVariants`, and `color` a key of `colors`. */
export default function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const surfaceColors = useSurfaceColors();
  const colorName = color ?? defaultColors[variant] ?? 'text';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        styles[variant],
        { color: surfaceColors[colorName], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1, maxWidth: '100%' },
});
