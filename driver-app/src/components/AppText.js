import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useSurfaceColors } from '../theme/surface';
import { getMaxFontScale, textVariants } from '../theme/typography';
import { CURRENCY_PREFIX } from '../utils/money';

const defaultColors = { detail: 'textSecondary', label: 'textSecondary' };

/** Prevents a line break between "R$" and its figure, also in the server's texts. */
function joinCurrencyPrefixes(node) {
  if (Array.isArray(node)) return Children.map(node, joinCurrencyPrefixes);
  return typeof node === 'string' ? node.replaceAll('R$ ', CURRENCY_PREFIX) : node;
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
      {joinCurrencyPrefixes(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { flexShrink: 1, maxWidth: '100%' },
});
