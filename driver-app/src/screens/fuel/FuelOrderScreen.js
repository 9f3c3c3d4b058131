import { useEffect } from 'react';

import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import HoldSkeleton from './HoldSkeleton';
import OpenFuelOrder from './OpenFuelOrder';
import ReleasedHold from './ReleasedHold';
import { useFuelOrder } from './useFuelOrder';

const CANCELLATION_DESCRIPTIONS = {
  driver: 'Você cancelou antes de começar a abastecer.',
  station: 'O posto cancelou este pedido. Fale com o frentista.',
  staff: 'Nossa equipe cancelou este pedido.',
  system: 'O posto não informou o fim do abastecimento.',
};

function describeRelease({ status, endedBy }) {
  return status === 'expired'
    ? { title: 'O tempo acabou', description: 'A bomba não foi usada em 30 minutos.' }
    : { title: 'Pedido cancelado', description: CANCELLATION_DESCRIPTIONS[endedBy] };
}

export default function FuelOrderScreen({ navigation, route }) {
  const query = useFuelOrder(route.params.orderId);
  const order = query.data;
  const transactionId = order?.transactionId;

  useEffect(() => {
    if (transactionId) navigation.replace('Receipt', { transactionId });
  }, [navigation, transactionId]);

  if (['authorised', 'dispensing'].includes(order?.status)) {
    return <OpenFuelOrder order={order} updatedAt={query.updatedAt} onDeadline={query.refetch} />;
  }
  if (['cancelled', 'expired'].includes(order?.status)) {
    return (
      <ReleasedHold
        hold={order}
        {...describeRelease(order)}
        details={[
          { label: 'Posto', value: order.station.name },
          { label: 'Bomba', value: order.pumpNumber },
        ]}
        retryLabel="Abastecer de novo"
        retryRouteName="PumpScanner"
      />
    );
  }
  return (
    <ScreenLayout isInverse leading="close">
      <QueryFallback query={query} skeleton={<HoldSkeleton />} />
    </ScreenLayout>
  );
}
