import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useSurfaceColors } from '../theme/surface';
import { getMaxFontScale, textVariants } from '../theme/typography';
import { CURRENCY_PREFIX } from '../utils/money';

const defaultColors = { detail: 'textSecondary', label: 'textSecondary' };

/** Prevents a line break between "R$" and its figure, also in the server's texts. */
function joinCurrencyPrefixes(child) {
  return typeof child === 'string' ? child.replaceAll('R$ ', CURRENCY_PREFIX) : child;
}

/** `variant` is a key of `textVariants`, and `color` a key of `colors`. */
export default function AppText({ variant = 'body', color, align, style, children, ...textProps }) {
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
    >
      {Children.map(children, joinCurrencyPrefixes)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1, maxWidth: '100%' },
});
