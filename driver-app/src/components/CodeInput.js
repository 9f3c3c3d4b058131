import { StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { keepDigits } from '../utils/masks';
import AppText from './AppText';
import { fieldStyles } from './fieldStyles';

function DigitCell({ digit, isSecret, isActive, hasError }) {
  const content = isSecret ? <View style={styles.dot} /> : <AppText variant="key">{digit}</AppText>;
  return (
    <View
      aria-hidden
      style={[
        styles.cell,
        digit && styles.filledCell,
        isActive && fieldStyles.focused,
        hasError && styles.invalidCell,
      ]}
    >
      {digit ? content : null}
    </View>
  );
}

/**
 * One cell for each digit. With `onChangeText`, an invisible input over the cells takes the system
 * keyboard, paste and SMS autofill. Without it, the cells only display what a NumberPad entered,
 * and a screen reader hears the digit count but never the digits.
 */
export default function CodeInput({
  value,
  length = 6,
  label,
  isSecret = false,
  hasError = false,
  onChangeText,
  ...inputProps
}) {
  const cells = Array.from({ length }, (_, index) => (
    <DigitCell
      key={index}
      digit={value[index]}
      isSecret={isSecret}
      isActive={Boolean(onChangeText) && index === value.length}
      hasError={hasError}
    />
  ));

  if (!onChangeText) {
    const progressLabel = `${label}: ${value.length} de ${length} números`;
    return (
      <View accessible role="img" aria-label={progressLabel} style={styles.row}>
        {cells}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {cells}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(keepDigits(text).slice(0, length))}
        inputMode="numeric"
        autoComplete="one-time-code"
        secureTextEntry={isSecret}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: 52,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  filledCell: { borderColor: colors.accentPressed, backgroundColor: colors.accentTint },
  invalidCell: { borderColor: colors.danger },
  dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.text },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the caret:
  // with `caretHidden`, Android offers no paste menu.
  input: { opacity: 0.02, color: colors.transparent, outlineStyle: 'solid', outlineWidth: 0 },
});
