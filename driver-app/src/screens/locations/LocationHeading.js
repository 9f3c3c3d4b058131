import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatDistance } from '../../utils/units';
import { formatLocationAddress } from './locationText';

/** The name, distance and address of a station or an ATM. */
export default function LocationHeading({ location }) {
  const { isLargeText } = useLayoutMetrics();
  return (
    <View>
      <View style={!isLargeText && styles.row}>
        <AppText variant="barTitle" numberOfLines={isLargeText ? 3 : 2}>
          {location.name}
        </AppText>
        {location.distanceMetres != null && (
          <View style={styles.distance}>
            <Navigation size={14} color={colors.textSecondary} />
            <AppText variant="detailStrong" color="textSecondary">
              {formatDistance(location.distanceMetres)}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="detail">{formatLocationAddress(location)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  distance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
});
