import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { spacing } from '../../theme/layout';
import LocationHeading from '../locations/LocationHeading';
import { useOpenMap } from '../locations/useOpenMap';

export default function AtmCard({ atm }) {
  const openMap = useOpenMap();
  // On a highway the heading omits `address`, which then says where on the site the ATM is.
  const directions = atm.highway ? atm.address : null;

  return (
    <Panel onPress={() => openMap(atm)} style={styles.card}>
      <LocationHeading location={atm} />
      <View style={styles.row}>
        <Tag tone="accent" icon={MapPin} label="Abrir no mapa" />
        {directions ? <AppText variant="detail">{directions}</AppText> : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
