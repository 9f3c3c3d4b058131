import { useEffect } from 'react';

import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import HoldSkeleton from '../fuel/HoldSkeleton';
import ReleasedHold from '../fuel/ReleasedHold';
import FuelCodeIntroduction from './FuelCodeIntroduction';
import OpenFuelCode from './OpenFuelCode';
import { useFuelReservation } from './useFuelReservation';

const RELEASE_TEXTS = {
  cancelled: { title: 'Código cancelado', description: 'Ele não vale mais em nenhum posto.' },
  expired: { title: 'O código venceu', description: 'Ele não foi usado em 12 horas.' },
};

export default function FuelCodeScreen({ navigation, route }) {
  const query = useFuelReservation(route.params?.reservationId);
  const reservation = query.data;
  const orderId = reservation?.orderId;

  useEffect(() => {
    if (orderId) navigation.replace('FuelOrder', { orderId });
  }, [navigation, orderId]);

  if (!query.reservationId) {
    return <FuelCodeIntroduction />;
  }
  if (reservation?.status === 'open' && reservation.fuelCode) {
    return <OpenFuelCode reservation={reservation} />;
  }
  if (RELEASE_TEXTS[reservation?.status]) {
    return (
      <ReleasedHold
        hold={reservation}
        {...RELEASE_TEXTS[reservation.status]}
        retryLabel="Gerar outro código"
        retryRouteName="FuelReservation"
      />
    );
  }
  return (
    <ScreenLayout isInverse title="Abastecer sem sinal">
      <QueryFallback query={query} skeleton={<HoldSkeleton />} />
    </ScreenLayout>
  );
}
