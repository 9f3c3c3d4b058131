import { Link } from 'react-router';

import KeyValueList from '../../components/KeyValueList';
import Tag from '../../components/Tag';
import {
  CASHBACK_STATUS_LABELS,
  FUEL_ORDER_STATUS_TAGS,
  FUEL_TYPE_LABELS,
  ORDER_PARTY_LABELS,
} from '../../labels/fuel';
import { formatDateTime } from '../../utils/dates';
import { formatCents, formatLitres } from '../../utils/numbers';
import FuelOrderActions from './FuelOrderActions';

export default function FuelOrderDetail({ order }) {
  return (
    <>
      <div className="split-row">
        <div className="row">
          <h2>Abastecimento</h2>
          <Tag {...FUEL_ORDER_STATUS_TAGS[order.status]} />
        </div>
        <FuelOrderActions order={order} />
      </div>
      <div className="key-value-columns">
        <KeyValueList
          entries={{
            Posto: <Link to={`/stations/${order.stationId}`}>{order.station.name}</Link>,
            Pedido: `${order.confirmationNumber}, na bomba ${order.pumpNumber}`,
            Combustível: FUEL_TYPE_LABELS[order.fuelType],
            Liberado: formatDateTime(order.createdAt),
            Iniciado: order.startedAt && formatDateTime(order.startedAt),
            Concluído: order.settledAt && formatDateTime(order.settledAt),
            'Encerrado por': ORDER_PARTY_LABELS[order.endedBy],
            Motivo: order.endReason,
          }}
        />
        <KeyValueList
          entries={{
            'Valor liberado': formatCents(order.maxCents),
            'Preço anunciado': order.shownPriceCents && formatCents(order.shownPriceCents),
            'Preço cobrado': order.pricePerLitreCents && formatCents(order.pricePerLitreCents),
            Litros: order.litresMilli && formatLitres(order.litresMilli),
            Total: order.finalCents && formatCents(order.finalCents),
            Cashback: order.cashbackStatus
              ? `${formatCents(order.cashbackCents)} (${CASHBACK_STATUS_LABELS[order.cashbackStatus]})`
              : `${formatCents(order.cashbackCentsPerLitre)} por litro`,
          }}
        />
      </div>
    </>
  );
}
