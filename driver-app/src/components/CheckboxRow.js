import { Checkbox } from 'expo-checkbox';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import AppText from './AppText';

/** The whole row is the checkbox, which gives it a full-width touch target and one label. */
export default function CheckboxRow({ label, value, onChange }) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View aria-hidden inert style={styles.indicator}>
        <Checkbox
          value={value}
          color={value ? colors.accentPressed : colors.inputBorder}
          style={styles.checkbox}
        />
      </View>
      <AppText>{label}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { opacity: 0.6 },
  indicator: { pointerEvents: 'none' },
  checkbox: { width: 26, height: 26, borderRadius: 4, overflow: 'hidden' },
});
