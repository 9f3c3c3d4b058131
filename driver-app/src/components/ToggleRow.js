import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { radii } from '../theme/layout';
import ListItem from './ListItem';

/** The whole row is the switch, which gives it a full-width touch target. */
export default function ToggleRow({ title, value, onChange, ...listItemProps }) {
  return (
    <ListItem
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={listItemProps.subtitle}
      title={title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...listItemProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accentPressed },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.surface },
});
