import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import AppText from './AppText';

const MAX_BAR_HEIGHT = 74;
const MIN_BAR_HEIGHT = 4;

function BarColumn({ bar, height, isSelected, onSelect }) {
  const label = bar.description ?? `${bar.label}: ${bar.valueLabel}`;
  const content = (
    <>
      <AppText variant="tab" color={isSelected ? 'text' : 'textSecondary'} align="center">
        {bar.valueLabel}
      </AppText>
      <View
        style={[
          styles.bar,
          bar.value === 0 && styles.emptyBar,
          isSelected && styles.selectedBar,
          { height },
        ]}
      />
      <AppText variant="tab" color={isSelected ? 'text' : 'textSecondary'}>
        {bar.label}
      </AppText>
    </>
  );

  if (!onSelect) {
    return (
      <View accessible role="img" aria-label={label} style={styles.column}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(bar.key)}
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** Bars start at zero and are scaled to the largest `value`. */
export default function BarChart({ bars, selectedKey = bars[bars.length - 1]?.key, onSelect }) {
  const maxValue = Math.max(...bars.map((bar) => bar.value)) || 1;
  return (
    <View role={onSelect && 'radiogroup'} style={styles.chart}>
      {bars.map((bar) => (
        <BarColumn
          key={bar.key}
          bar={bar}
          height={Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * MAX_BAR_HEIGHT)}
          isSelected={bar.key === selectedKey}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  pressed: { opacity: 0.6 },
  bar: { width: '74%', maxWidth: 48, borderRadius: 8, backgroundColor: colors.accentSoft },
  emptyBar: { backgroundColor: colors.surfaceMuted },
  selectedBar: { backgroundColor: colors.accent },
});
