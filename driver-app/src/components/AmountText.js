import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { useSurfaceColors } from '../theme/surface';
import { fontFamilies, getMaxFontScale } from '../theme/typography';
import { CURRENCY_PREFIX, formatFigure, getSignPrefix, HIDDEN_FIGURE } from '../utils/money';
import { useMeasuredSize } from './useMeasuredSize';

const fontSizes = { medium: 30, large: 38, huge: 46 };
const PREFIX_SCALE = 0.54;
const LINE_HEIGHT_RATIO = 1.16;
const CHARACTER_WIDTH_EM = 0.57;

/**
 * A key amount, sized to fit its parent's width on one line. The size is computed here because
 * `adjustsFontSizeToFit` requires `numberOfLines`, which may truncate.
 */
export default function AmountText({
  cents,
  size = 'large',
  color = 'text',
  align,
  direction,
  isHidden = false,
}) {
  const surfaceColors = useSurfaceColors();
  const { fontScale } = useWindowDimensions();
  const [containerSize, handleLayout] = useMeasuredSize();

  const prefix = direction ? getSignPrefix(direction) + CURRENCY_PREFIX : CURRENCY_PREFIX;
  const figure = isHidden ? HIDDEN_FIGURE : formatFigure(cents);
  const widthEm = (prefix.length * PREFIX_SCALE + figure.length) * CHARACTER_WIDTH_EM;
  const preferredFontSize = fontSizes[size] * Math.min(fontScale, getMaxFontScale('display'));
  const fontSize = Math.min(preferredFontSize, (containerSize?.width || Infinity) / widthEm);
  const lineHeight = preferredFontSize * LINE_HEIGHT_RATIO;

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <Text
        allowFontScaling={false}
        role={isHidden ? 'img' : undefined}
        aria-label={isHidden ? 'Valor oculto' : undefined}
        style={[
          styles.figure,
          { fontSize, lineHeight, color: surfaceColors[color], textAlign: align },
        ]}
      >
        <Text style={{ fontSize: fontSize * PREFIX_SCALE }}>{prefix}</Text>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  figure: { fontFamily: fontFamilies.display, letterSpacing: -0.8 },
});
