import { formatCents } from '../../utils/numbers';

/** The `DataTable` columns that stations, price changes and imported rows share. */
export const PRICING_COLUMNS = [
  { header: 'S10', align: 'end', renderCell: (row) => formatCents(row.dieselS10Cents) },
  { header: 'S500', align: 'end', renderCell: (row) => formatCents(row.dieselS500Cents) },
  {
    header: 'Cashback/L',
    align: 'end',
    renderCell: (row) => <strong>{formatCents(row.cashbackCentsPerLitre)}</strong>,
  },
];
