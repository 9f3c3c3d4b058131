import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import AppText from './AppText';

export default function Tag({ label, tone = 'neutral', icon: Icon }) {
  const color = colors[tones[tone].foreground];
  return (
    <View style={[styles.tag, { backgroundColor: colors[tones[tone].background] }]}>
      {Icon && <Icon size={15} color={color} style={styles.icon} />}
      <AppText variant="caption" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  icon: { flexShrink: 0 },
});
