import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import HeroPanel from '../../components/HeroPanel';
import IconButton from '../../components/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import { formatCountdown } from '../../utils/dates';
import { groupCharacters } from '../../utils/masks';
import { DETAILS_TIMEOUT_MS } from './useCardDetails';

function Detail({ label, value, variant = 'codeMedium' }) {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="label">{label}</AppText>
      <AppText variant={variant}>{value}</AppText>
    </View>
  );
}

function Countdown() {
  const serverTime = useServerTime(1000);
  const [startTime] = useState(serverTime);
  const remainingSeconds = Math.max(
    0,
    Math.round((startTime + DETAILS_TIMEOUT_MS - serverTime) / 1000),
  );
  return (
    <AppText variant="detail" role="timer">
      Os dados somem em {formatCountdown(remainingSeconds)}
    </AppText>
  );
}

export default function CardDetailsPanel({ details, holderName, onHide }) {
  const copyText = useCopyText();
  return (
    <HeroPanel style={styles.panel}>
      <View style={styles.header}>
        <Countdown />
        <IconButton
          icon={EyeOff}
          label="Esconder dados"
          onPress={onHide}
          style={styles.hideButton}
        />
      </View>
      <Detail label="Número" value={groupCharacters(details.number)} />
      <View style={styles.row}>
        <Detail label="Validade" value={details.expiry} />
        <Detail label="Código (CVV)" value={details.securityCode} />
      </View>
      <Detail label="Nome no cartão" value={holderName} variant="code" />
      <Button
        icon={Copy}
        label="Copiar número"
        onPress={() => copyText(details.number, 'Número do cartão copiado.')}
      />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  hideButton: { margin: -spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.lg },
  detail: { gap: spacing.xxs },
});
