import { Link } from 'react-router';

import Tag from '../../components/Tag';
import { FUEL_ORDER_STATUS_TAGS, FUEL_TYPE_LABELS } from '../../labels/fuel';
import { formatDateTime } from '../../utils/dates';
import { formatCents, formatLitres } from '../../utils/numbers';

function buildOrderColumns(amountColumns) {
  return [
    {
      header: 'Pedido',
      renderCell: (order) => (
        <>
          <Link className="row-link" to={`/fuel-orders/${order.id}`}>
            Pedido {order.confirmationNumber}
          </Link>
          <small>{formatDateTime(order.settledAt ?? order.createdAt)}</small>
        </>
      ),
    },
    { header: 'Bomba', renderCell: (order) => order.pumpNumber },
    { header: 'Combustível', renderCell: (order) => FUEL_TYPE_LABELS[order.fuelType] },
    ...amountColumns.map((column) => ({ ...column, align: 'end' })),
    {
      header: 'Situação',
      renderCell: (order) => <Tag {...FUEL_ORDER_STATUS_TAGS[order.status]} />,
    },
  ];
}

export const OPEN_ORDER_COLUMNS = buildOrderColumns([
  { header: 'Reservado', renderCell: (order) => formatCents(order.maxCents) },
]);

export const FILL_UP_COLUMNS = buildOrderColumns([
  { header: 'Litros', renderCell: (order) => formatLitres(order.litresMilli) },
  { header: 'Preço/L', renderCell: (order) => formatCents(order.pricePerLitreCents) },
  { header: 'Total', renderCell: (order) => <strong>{formatCents(order.finalCents)}</strong> },
]);
