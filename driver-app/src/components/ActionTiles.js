import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';

/** A row of shortcuts, each `{label, icon, onPress, isDisabled}`. Large text makes it two columns. */
export default function ActionTiles({ actions }) {
  const { isLargeText } = useLayoutMetrics();

  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon: Icon, onPress, isDisabled }) => (
        <Pressable
          key={label}
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.action,
            isLargeText && styles.halfWidth,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
          ]}
        >
          <Icon size={26} color={colors.text} />
          <AppText variant="detailStrong" color="text">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 15,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.45 },
});
