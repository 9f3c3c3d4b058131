import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import { formatWholeReais } from '../utils/money';
import AmountText from './AmountText';
import AppText from './AppText';
import Chip from './Chip';
import FieldError from './FieldError';
import NumberPad from './NumberPad';
import Panel from './Panel';

const MAX_ENTRY_CENTS = 999_999_999;

export function buildAmountPreset(cents) {
  return { label: formatWholeReais(cents), cents };
}

function CentredDetail({ text }) {
  if (!text) return null;
  return (
    <AppText variant="detail" align="center">
      {text}
    </AppText>
  );
}

function PresetChips({ presets, isDisabled, onChange }) {
  if (presets.length === 0) return null;
  return (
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
  );
}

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
  const { isShort, isLargeText } = useLayoutMetrics();
  const isCompact = isShort || isLargeText;

  // A busy phone delivers several presses before the next render, when `cents` is out of date.
  const latestCents = useRef(cents);
  useLayoutEffect(() => {
    latestCents.current = cents;
  });

  function editAmount(newCents) {
    if (newCents > MAX_ENTRY_CENTS) return;
    latestCents.current = newCents;
    onChange(newCents);
  }

  // An added line would move the pad's keys between two presses.
  const isCaptionReplaced = isShort && Boolean(error);
  const captionText = <CentredDetail text={caption} />;
  const tagView = tag ? <View style={styles.tag}>{tag}</View> : null;
  const presetChips = <PresetChips presets={presets} isDisabled={isDisabled} onChange={onChange} />;

  // Where height is scarce, secondary parts move under the pad, which stays in view with the amount.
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
        {!isLargeText && !isCaptionReplaced && captionText}
        <FieldError message={error} />
        {!isCompact && !error && tagView}
      </Panel>
      {!isLargeText && presetChips}
      {!isCompact && <CentredDetail text={note} />}
      <View style={styles.numberPad}>
        <NumberPad
          hasDoubleZero
          isDisabled={isDisabled}
          onDigitPress={(digits) => editAmount(Number(`${latestCents.current}${digits}`))}
          onDeletePress={() => editAmount(Math.floor(latestCents.current / 10))}
        />
      </View>
      {isLargeText && presetChips}
      {isLargeText && captionText}
      {isCompact && tagView}
      {isCompact && <CentredDetail text={note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, gap: spacing.md },
  shortEntry: { gap: spacing.sm },
  panel: { alignItems: 'center', gap: 6, paddingVertical: spacing.gutter },
  shortPanel: { gap: spacing.xxs, paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  tag: { alignSelf: 'center', maxWidth: '100%' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
  numberPad: { marginTop: 'auto' },
});
