import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import RestrictionBanner from '../../components/RestrictionBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { useServerTime } from '../../hooks/useServerTime';
import LocationList from '../locations/LocationList';
import { useFuelType, useTruck } from '../truck/useTruck';
import DieselPicker from './DieselPicker';
import FuelCodeLink from './FuelCodeLink';
import StationCard from './StationCard';
import StationSheet from './StationSheet';
import { useStationSearch } from './useStationSearch';

const SORT_OPTIONS = [
  { value: 'distance', label: 'Mais perto' },
  { value: 'price', label: 'Mais barato' },
];

export default function StationsScreen({ navigation }) {
  const [sort, setSort] = useState('distance');
  const [fuelType, setFuelType] = useFuelType();
  const [selectedStation, setSelectedStation] = useState(null);
  const search = useStationSearch({ sort, fuelType });
  const isTruckMissing = useTruck().data === null;
  const restriction = usePaymentRestriction();
  const serverTime = useServerTime();

  const { items: stations = [], pages } = search.list;
  const largestSavingCents = Math.max(...stations.map(({ savingCents }) => savingCents ?? 0));

  const filters = (
    <>
      {search.hasCriteria && (
        <SegmentedControl label="Ordenar" options={SORT_OPTIONS} value={sort} onChange={setSort} />
      )}
      <FuelCodeLink />
      {sort === 'price' && isTruckMissing && !restriction && (
        <AlertBanner
          icon={Truck}
          message="Diga o tamanho do seu tanque e veja quanto você economiza em cada posto."
          actionLabel="Cadastrar caminhão"
          onActionPress={() => navigation.navigate('Truck')}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title="Postos"
      isScrollable={false}
      headerRight={<DieselPicker fuelType={fuelType} onChange={setFuelType} />}
      footer={
        <Button
          icon={ScanQrCode}
          label="Ler QR da bomba"
          isDisabled={restriction !== null}
          onPress={() => navigation.navigate('PumpScanner')}
        />
      }
    >
      <LocationList
        search={search}
        introduction={<RestrictionBanner restriction={restriction} />}
        filters={filters}
        emptyTitle="Nenhum posto encontrado"
        permissionReason="Com ela, você vê os postos mais perto."
        renderLocation={(station) => (
          <StationCard
            station={station}
            fuelType={fuelType}
            tankLitres={pages?.[0].tankLitres}
            hasLargestSaving={station.savingCents === largestSavingCents}
            serverTime={serverTime}
            onPress={() => setSelectedStation(station)}
          />
        )}
      />
      {selectedStation && (
        <StationSheet
          station={selectedStation}
          serverTime={serverTime}
          onClose={() => setSelectedStation(null)}
        />
      )}
    </ScreenLayout>
  );
}
