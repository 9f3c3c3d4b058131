import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fuel from 'lucide-react-native/icons/fuel';
import { StyleSheet, View } from 'react-native';

import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import HeroPanel from '../../components/HeroPanel';
import IconButton from '../../components/IconButton';
import { usePreference } from '../../hooks/usePreference';
import { useReadOnlyCause } from '../../hooks/useReadOnlyCause';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import { formatRelativeDateTime } from '../../utils/dates';
import { useAmountFormatter } from './useAmountFormatter';

function BalanceNotes({ account: { heldCents, receivableCents, serverTime: updatedAt } }) {
  const formatAmount = useAmountFormatter();
  const readOnlyCause = useReadOnlyCause();
  const serverTime = useServerTime();
  const notes = [
    heldCents > 0 && `${formatAmount(heldCents)} reservado`,
    receivableCents > 0 && `${formatAmount(receivableCents)} a descontar das próximas entradas`,
    readOnlyCause && `Atualizado ${formatRelativeDateTime(updatedAt, serverTime)}`,
  ];

  return notes.filter(Boolean).map((note) => (
    <AppText key={note} variant="detail">
      {note}
    </AppText>
  ));
}

export default function BalancePanel({ account, isFuelDisabled }) {
  const navigation = useNavigation();
  const [isHidden, setIsHidden] = usePreference('isBalanceHidden');

  return (
    <HeroPanel>
      <View style={styles.labelRow}>
        <AppText variant="label">Saldo disponível</AppText>
        <IconButton
          icon={isHidden ? EyeOff : Eye}
          label={isHidden ? 'Mostrar saldo' : 'Ocultar saldo'}
          onPress={() => setIsHidden(!isHidden)}
        />
      </View>
      <AmountText cents={account.availableCents} isHidden={isHidden} />
      <BalanceNotes account={account} />
      <Button
        icon={Fuel}
        label="Abastecer"
        isDisabled={isFuelDisabled}
        onPress={() => navigation.navigate('Stations')}
        style={styles.fuelButton}
      />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the button's full touch target without making the row look taller.
  labelRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, zIndex: 1 },
  fuelButton: { marginTop: spacing.md },
});
