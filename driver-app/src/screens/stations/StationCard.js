import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { spacing } from '../../theme/layout';
import { formatAge } from '../../utils/dates';
import { CENTS_PER_REAL, formatCents, formatWholeReais } from '../../utils/money';
import { formatQuantity } from '../../utils/units';
import { formatCentsPerLitre, getDieselPrice, getNetPriceCents } from '../fuel/pricing';
import LocationHeading from '../locations/LocationHeading';

const STALE_PRICE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export default function StationCard({
  station,
  fuelType,
  tankLitres,
  hasLargestSaving,
  serverTime,
  onPress,
}) {
  const { cashbackCentsPerLitre, savingCents } = station;
  const price = getDieselPrice(station, fuelType);
  const isPriceStale = serverTime - Date.parse(price.updatedAt) >= STALE_PRICE_AGE_MS;
  const hasSaving = savingCents >= CENTS_PER_REAL;
  const hasCashback = cashbackCentsPerLitre > 0;

  return (
    <Panel isHighlighted={hasSaving && hasLargestSaving} onPress={onPress} style={styles.card}>
      {hasSaving && (
        <Tag
          tone={hasLargestSaving ? 'highlight' : 'warning'}
          label={`${formatWholeReais(savingCents)} a menos no seu tanque de ${formatQuantity(tankLitres, 'L')}`}
        />
      )}
      <LocationHeading location={station} />
      <View>
        <AppText variant="figure">{formatCents(price.cents)}</AppText>
        <View style={styles.row}>
          <AppText variant="detail">
            {hasCashback
              ? `Sai por ${formatCents(getNetPriceCents(station, fuelType))} o litro`
              : 'O litro, sem cashback'}
          </AppText>
          {hasCashback && (
            <Tag
              tone="success"
              icon={HandCoins}
              label={`${formatCentsPerLitre(cashbackCentsPerLitre)} de volta`}
            />
          )}
        </View>
      </View>
      {isPriceStale && (
        <Tag icon={Clock} label={`Preço informado ${formatAge(price.updatedAt, serverTime)}`} />
      )}
      {station.isOnline === false && (
        <Tag tone="danger" icon={WifiOff} label="Indisponível pelo app agora" />
      )}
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
    gap: spacing.xs,
  },
});
