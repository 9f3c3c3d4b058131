import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import Button from './Button';
import StatusHero from './StatusHero';

export default function EmptyState({
  actionLabel,
  onActionPress,
  actionVariant,
  isActionLoading,
  ...heroProps
}) {
  return (
    <View style={styles.container}>
      <StatusHero titleVariant="figure" {...heroProps} />
      {actionLabel ? (
        <Button
          variant={actionVariant}
          label={actionLabel}
          isLoading={isActionLoading}
          onPress={onActionPress}
          style={styles.action}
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
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});
