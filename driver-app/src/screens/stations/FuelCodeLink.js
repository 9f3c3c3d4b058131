import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useStoredReservation } from '../fuelCode/useFuelReservation';

export default function FuelCodeLink() {
  const navigation = useNavigation();
  const hasCode = useStoredReservation() !== null;
  const Icon = hasCode ? QrCode : WifiOff;

  return (
    <Panel
      isHighlighted={hasCode}
      onPress={() => navigation.navigate('FuelCode')}
      style={styles.link}
    >
      <Icon size={20} color={colors.accentText} />
      <AppText variant="value" style={styles.label}>
        {hasCode ? 'Ver meu código para abastecer' : 'Vai ficar sem sinal?'}
      </AppText>
      <ChevronRight size={20} color={colors.text} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
});
