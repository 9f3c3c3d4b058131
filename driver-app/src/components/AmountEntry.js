import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AmountText from './AmountText';
import AppText from './AppText';
import Chip from './Chip';
import FieldError from './FieldError';
import NumberPad from './NumberPad';
import Panel from './Panel';

const MAX_ENTRY_CENTS = 999_999_999;

/** An amount with its presets and number pad. Digits enter from the right, centavos first. */
export default function AmountEntry({
  label,
  cents,
  onChange,
  caption,
  error,
  tag,
  presets = [],
  note,
  isDisabled = false,
}) {
  const { isShort } = useLayoutMetrics();

  function appendDigits(digits) {
    const nextCents = Number(`${cents}${digits}`);
    if (nextCents <= MAX_ENTRY_CENTS) onChange(nextCents);
  }

  return (
    <View style={[styles.entry, isShort && styles.shortEntry]}>
      <Panel style={[styles.panel, isShort && styles.shortPanel]}>
        <AppText variant="label" align="center">
          {label}
        </AppText>
        <AmountText
          cents={cents}
          size={isShort ? 'medium' : 'huge'}
          color={cents === 0 ? 'inputBorder' : 'text'}
          align="center"
        />
        {caption ? (
          <AppText variant="detail" align="center">
            {caption}
          </AppText>
        ) : null}
        <FieldError message={error} />
        {tag && !error ? <View style={styles.tag}>{tag}</View> : null}
      </Panel>
      {presets.length > 0 && (
        <View style={styles.presets}>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isDisabled={isDisabled}
              onPress={preset.onPress ?? (() => onChange(preset.cents))}
              style={styles.preset}
            />
          ))}
        </View>
      )}
      {note && !isShort ? (
        <AppText variant="detail" align="center">
          {note}
        </AppText>
      ) : null}
      <View style={styles.numberPad}>
        <NumberPad
          hasDoubleZero
          isDisabled={isDisabled}
          onDigitPress={appendDigits}
          onDeletePress={() => onChange(Math.floor(cents / 10))}
        />
      </View>
      {note && isShort ? (
        <AppText variant="detail" align="center">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: spacing.md },
  shortEntry: { gap: spacing.sm },
  panel: { alignItems: 'center', gap: 6, paddingVertical: spacing.gutter },
  shortPanel: { gap: spacing.xxs, paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  tag: { maxWidth: '100%' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
  numberPad: { marginTop: 'auto' },
});
