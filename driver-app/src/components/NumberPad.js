import Delete from 'lucide-react-native/icons/delete';
import { Pressable, StyleSheet, View } from 'react-native';

import { useDevice } from '../hooks/useDevice';
import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function PadKey({ label, icon: Icon, isDisabled, onPress }) {
  const { haptics } = useDevice();
  const { isShort } = useLayoutMetrics();

  function handlePress() {
    haptics.playTap();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.key,
        isShort && styles.shortKey,
        !Icon && styles.digitKey,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {Icon ? <Icon size={26} color={colors.text} /> : <AppText variant="key">{label}</AppText>}
    </Pressable>
  );
}

export default function NumberPad({
  onDigitPress,
  onDeletePress,
  hasDoubleZero = false,
  isDisabled = false,
}) {
  const { isShort } = useLayoutMetrics();
  const renderDigitKey = (digits) => (
    <PadKey
      key={digits}
      label={digits}
      isDisabled={isDisabled}
      onPress={() => onDigitPress(digits)}
    />
  );

  return (
    <View style={{ gap: isShort ? spacing.xs : spacing.sm }}>
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {hasDoubleZero ? renderDigitKey('00') : <View style={[styles.key, styles.shortKey]} />}
        {renderDigitKey('0')}
        <PadKey label="Apagar" icon={Delete} isDisabled={isDisabled} onPress={onDeletePress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  shortKey: { height: sizes.touchTarget },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  pressed: { borderColor: colors.accentPressed, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
});
