import { useNavigation } from '@react-navigation/native';
import Loader from 'lucide-react-native/icons/loader';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Panel from '../../../components/Panel';
import QrCode from '../../../components/QrCode';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/layout';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';

export default function ReceiveCodePanel({ code }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { isNarrow } = useLayoutMetrics();
  const { keyId, amountCents, brCode } = code;
  const StatusIcon = isReadOnly ? WifiOff : Loader;

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="label" align="center">
          {amountCents ? 'Cobrança de' : 'Quem paga escolhe o valor'}
        </AppText>
        {amountCents && <AmountText cents={amountCents} align="center" />}
      </View>
      <QrCode value={brCode} label="QR do Pix" />
      <View style={styles.status}>
        {!isNarrow && (
          <StatusIcon size={16} color={colors.textSecondary} style={styles.statusIcon} />
        )}
        <AppText variant="detail" align={isNarrow ? 'center' : 'left'}>
          {isReadOnly
            ? 'O QR funciona sem internet, mas só dá para confirmar o Pix quando a conexão voltar.'
            : 'Avisamos aqui quando o dinheiro cair'}
        </AppText>
      </View>
      <Chip
        isMuted
        icon={Pencil}
        label={amountCents ? 'Alterar valor' : 'Definir valor'}
        isDisabled={isReadOnly && !amountCents}
        onPress={() => navigation.navigate('PixReceiveAmount', { keyId })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.gutter },
  heading: { alignSelf: 'stretch', gap: spacing.xxs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  statusIcon: { flexShrink: 0 },
});
