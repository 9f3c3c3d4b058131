import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../theme/colors';

/** Place it in a Panel, whose white padding is the quiet zone that scanners need. */
export default function QrCode({ value, size = 208, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode value={value} size={size} color={colors.text} backgroundColor={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center' },
});
