import DataTable from '../../components/DataTable';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { describeChanges, formatStationCnpj } from '../../labels/fields';
import { formatCity, formatHighway } from '../../utils/text';
import { PRICING_COLUMNS } from '../stations/pricingColumns';

const ACTION_TAGS = {
  create: { label: 'Novo', tone: 'success' },
  update: { label: 'Com mudança', tone: 'warning' },
  keep: { label: 'Sem mudança', tone: 'neutral' },
};

const LOCATION_COLUMNS = [
  { header: 'Linha', renderCell: (row) => row.rowNumber },
  { header: 'Resultado', renderCell: (row) => <Tag {...ACTION_TAGS[row.action]} /> },
  {
    header: 'Nome',
    renderCell: (row) => (
      <>
        <strong>{row.name}</strong>
        <small>{row.cnpj ? formatStationCnpj(row.cnpj) : row.address}</small>
        {row.previousValues &&
          describeChanges(row.previousValues, row).map((line) => <p key={line}>{line}</p>)}
      </>
    ),
  },
  {
    header: 'Local',
    renderCell: (row) => (
      <>
        {formatCity(row)}
        <small>{formatHighway(row)}</small>
      </>
    ),
  },
];

const COLUMNS = { stations: [...LOCATION_COLUMNS, ...PRICING_COLUMNS], atms: LOCATION_COLUMNS };

export default function SampleRowsPanel({ kind, rows }) {
  return (
    <Panel title="Amostra do resultado">
      <DataTable
        label="Amostra do resultado"
        columns={COLUMNS[kind]}
        rows={rows.map(({ values, ...row }) => ({ ...row, ...values }))}
        getRowKey={(row) => row.rowNumber}
      />
    </Panel>
  );
}
