import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import StatusHero from '../../components/StatusHero';
import { useCopyText } from '../../hooks/useCopyText';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatAddress } from '../address/address';
import DeliveryProgress from './DeliveryProgress';
import { DELIVERY_STAGES } from './deliveryStages';

export default function DeliveryPanel({ card }) {
  const { shippingStatus, deliveryAddress, carrier, trackingCode } = card;
  const { tag, title, description } = DELIVERY_STAGES[shippingStatus];
  const { isLargeText } = useLayoutMetrics();
  const copyText = useCopyText();

  return (
    <>
      <StatusHero
        icon={tag.icon}
        tone={tag.tone}
        title={title}
        titleVariant="figure"
        description={description}
      />
      <ListPanel>
        <View style={styles.progress}>
          <DeliveryProgress title="Entrega" shippingStatus={shippingStatus} />
        </View>
        {trackingCode ? (
          <ListItem
            overline={['Rastreio', carrier].filter(Boolean).join(' · ')}
            title={trackingCode}
            titleVariant="code"
            accessibilityHint="Copia o código"
            hasChevron={false}
            trailing={!isLargeText && <Copy size={22} color={colors.text} />}
            onPress={() => copyText(trackingCode, 'Código de rastreio copiado.')}
          />
        ) : null}
        <ListItem
          overline="Endereço"
          title={formatAddress(deliveryAddress)}
          titleVariant="value"
          titleLineCount={4}
        />
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
});
