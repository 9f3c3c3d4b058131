import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import { fieldStyles } from './fieldStyles';

export default function OptionCards({ label, options, value, onChange, isVertical = false }) {
  const { isNarrow, isLargeText } = useLayoutMetrics();
  const isRow = !isVertical && !isLargeText;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, isRow && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.card,
              isRow && (isNarrow ? styles.narrowCard : styles.equalCard),
              !isVertical && isLargeText && styles.inlineCard,
              (isSelected || pressed) && styles.tinted,
              isSelected && fieldStyles.focused,
              option.isDisabled && styles.disabled,
            ]}
          >
            <AppText variant="bodyStrong">{option.label}</AppText>
            {option.description ? <AppText variant="detail">{option.description}</AppText> : null}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingTop: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  card: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inlineCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  equalCard: { flex: 1 },
  narrowCard: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 6 },
  tinted: { backgroundColor: colors.accentTint },
  disabled: { opacity: 0.5 },
});
