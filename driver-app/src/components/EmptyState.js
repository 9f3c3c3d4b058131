import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import { useLayoutMetrics } from '../theme/useLayoutMetrics';
import Button from './Button';
import StatusHero from './StatusHero';

export default function EmptyState({
  actionLabel,
  onActionPress,
  actionVariant,
  isActionLoading,
  ...heroProps
}) {
  const { isNarrow } = useLayoutMetrics();
  return (
    <View style={[styles.container, !isNarrow && styles.inset]}>
      <StatusHero titleVariant="figure" {...heroProps} />
      {actionLabel ? (
        <Button
          variant={actionVariant}
          label={actionLabel}
          isLoading={isActionLoading}
          onPress={onActionPress}
          style={isNarrow ? styles.fullWidthAction : styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  inset: { paddingHorizontal: spacing.md },
  fullWidthAction: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});
