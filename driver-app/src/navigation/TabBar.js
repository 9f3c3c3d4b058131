import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/layout';
import { TABS } from './tabs';

function TabButton({ label, icon: Icon, isSelected, onPress }) {
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Pressable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      {({ pressed }) => (
        <>
          <View style={[styles.pill, pressed && styles.pressed, isSelected && styles.selected]}>
            <Icon size={22} color={colors[color]} />
          </View>
          <AppText variant="tab" color={color}>
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.accentSoft },
});
