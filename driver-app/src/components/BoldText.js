import { StyleSheet, Text } from 'react-native';

import { useSurfaceColors } from '../theme/surface';
import { fontFamilies } from '../theme/typography';

/** Emphasis inside an AppText, whose size and colour it inherits. With `onPress` it is a link. */
export default function BoldText({ onPress, color = onPress && 'accentText', children }) {
  const surfaceColors = useSurfaceColors();
  return (
    <Text
      role={onPress && 'link'}
      onPress={onPress}
      style={[styles.text, color && { color: surfaceColors[color] }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.bold },
});
