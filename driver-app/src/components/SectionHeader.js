import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/layout';
import AppText from './AppText';
import Button from './Button';

export default function SectionHeader({
  title,
  variant = 'heading',
  detail,
  actionLabel,
  onActionPress,
  style,
}) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      {detail ? <AppText variant="detail">{detail}</AppText> : null}
      {actionLabel ? (
        <Button variant="text" label={actionLabel} onPress={onActionPress} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: 6,
  },
  action: { marginHorizontal: -spacing.sm, marginVertical: -10 },
});
