import Navigation from 'lucide-react-native/icons/navigation';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { formatAge } from '../../utils/dates';
import { DIESEL_OPTIONS } from '../fuel/fuelTypes';
import { formatCentsPerLitre, getDieselPrice } from '../fuel/pricing';
import StationOfflineBanner from '../fuel/StationOfflineBanner';
import { formatLocationAddress } from '../locations/locationText';
import { useOpenMap } from '../locations/useOpenMap';

export default function StationSheet({ station, serverTime, onClose }) {
  const openMap = useOpenMap();

  function showOnMap() {
    onClose();
    openMap(station);
  }

  return (
    <BottomSheet
      isVisible
      title={station.name}
      subtitle={formatLocationAddress(station)}
      footer={<Button icon={Navigation} label="Abrir no mapa" onPress={showOnMap} />}
      onClose={onClose}
    >
      {station.isOnline === false && <StationOfflineBanner />}
      <ListPanel>
        {DIESEL_OPTIONS.map(({ value: fuelType, label }) => {
          const { cents, updatedAt } = getDieselPrice(station, fuelType);
          return (
            <ListItem
              key={fuelType}
              title={label}
              subtitle={`Informado ${formatAge(updatedAt, serverTime)}`}
              value={formatCentsPerLitre(cents)}
            />
          );
        })}
        <ListItem
          title="Cashback"
          subtitle="No diesel pago pelo app"
          value={formatCentsPerLitre(station.cashbackCentsPerLitre)}
          valueColor="success"
        />
      </ListPanel>
    </BottomSheet>
  );
}
