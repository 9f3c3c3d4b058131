import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, shadows, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';

export default function SegmentedControl({ label, options, value, onChange }) {
  const hasTwoRows = useLayoutMetrics().isLargeText && options.length === 4;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              hasTwoRows && styles.halfWidth,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="detailStrong" color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.button - spacing.xs,
  },
  halfWidth: { minWidth: '40%' },
  pressed: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
});
