import { Animated, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import AppText from './AppText';
import { useMountAnimation } from './useMountAnimation';

const appearances = {
  highlight: { fill: colors.highlight, iconColor: colors.text },
  warning: { fill: colors.highlight, iconColor: colors.text },
  accent: { fill: colors.accent, iconColor: colors.text },
  success: { fill: colors.success, iconColor: colors.surface },
  danger: { fill: colors.danger, iconColor: colors.surface },
  neutral: { fill: colors.textOnInverseSecondary, iconColor: colors.text },
};

function Emblem({ icon: Icon, tone, iconSize }) {
  const scale = useMountAnimation().interpolate({ inputRange: [0, 1], outputRange: [0.7, 1] });
  const { fill, iconColor } = appearances[tone];

  return (
    <Animated.View
      aria-hidden
      style={[styles.emblem, { padding: iconSize * 0.45, transform: [{ scale }] }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: fill }]} />
      <View style={[styles.disc, { padding: iconSize * 0.53, backgroundColor: fill }]}>
        <Icon size={iconSize} color={iconColor} />
      </View>
    </Animated.View>
  );
}

export default function StatusHero({
  icon,
  tone = 'highlight',
  title,
  titleVariant = 'title',
  description,
  children,
}) {
  const { isShort, isLargeText } = useLayoutMetrics();
  const isCompact = isShort || isLargeText;
  const hasEmblem = !(isShort && isLargeText);

  return (
    <View style={[styles.hero, !isCompact && styles.regularHero]}>
      {hasEmblem && <Emblem icon={icon} tone={tone} iconSize={isCompact ? 28 : 38} />}
      <AppText variant={titleVariant} role="heading" align="center">
        {title}
      </AppText>
      {description ? (
        <AppText color="textSecondary" align="center">
          {description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regularHero: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  emblem: { marginBottom: spacing.sm },
  halo: { borderRadius: radii.pill, opacity: 0.2 },
  disc: { borderRadius: radii.pill },
});
