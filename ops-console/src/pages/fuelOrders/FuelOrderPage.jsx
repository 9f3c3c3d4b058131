import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { buildFuelOrderQuery } from '../../api/fuelOrders';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import RecordPage from '../../components/RecordPage';
import FuelOrderDetail from './FuelOrderDetail';

export default function FuelOrderPage() {
  const { orderId } = useParams();
  const query = useQuery(buildFuelOrderQuery(orderId));

  return (
    <RecordPage key={orderId} query={query} title="Pedido">
      {(order) => (
        <Page
          title={`Pedido ${order.confirmationNumber}`}
          parent={{ to: `/stations/${order.stationId}/fill-ups`, label: order.station.name }}
          actions={<Button to={`/drivers/${order.accountId}`}>Ver motorista</Button>}
        >
          <Panel>
            <FuelOrderDetail order={order} />
          </Panel>
        </Page>
      )}
    </RecordPage>
  );
}
