import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../theme/colors';
import { useSurfaceColors } from '../theme/surface';
import { fontFamilies } from '../theme/typography';

export default function Logo({ size = 38, hasWordmark = false }) {
  const color = useSurfaceColors().text;
  return (
    <View accessible role="img" aria-label="Trecho" style={[styles.logo, { gap: size * 0.27 }]}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={colors.accent} />
        <Path
          fill={colors.text}
          d="M22 20h52a4 4 0 0 1 4 4v8a4 4 0 0 1-4 4H55l10 37.5a3.5 3.5 0 0 1-3.4 4.5H34.4a3.5 3.5 0 0 1-3.4-4.5L41 36H22a4 4 0 0 1-4-4v-8a4 4 0 0 1 4-4z"
        />
        <Path
          fill={colors.highlight}
          d="M47 37h2l.4 7h-2.8zM46.4 49h3.2l.5 9.5h-4.2zM45.6 64h4.8l.8 14h-6.4z"
        />
      </Svg>
      {hasWordmark && (
        <Text allowFontScaling={false} style={[styles.wordmark, { color, fontSize: size * 0.66 }]}>
          Trecho
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { fontFamily: fontFamilies.display, letterSpacing: -0.3 },
});
