import { Checkbox } from 'expo-checkbox';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/layout';
import AppText from './AppText';
import FieldError from './FieldError';

export default function CheckboxRow({ label, value, onChange, error }) {
  return (
    <View>
      <View style={styles.row}>
        <Checkbox
          aria-label={label}
          value={value}
          onValueChange={onChange}
          color={value ? colors.accentPressed : colors.inputBorder}
          hitSlop={spacing.md}
          style={styles.checkbox}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={styles.label}
        >
          <AppText>{label}</AppText>
        </Pressable>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkbox: { width: 26, height: 26, borderRadius: 7 },
  label: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
