import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import Panel from '../../components/Panel';
import { formatCount, formatInteger, MISSING_VALUE } from '../../utils/numbers';
import { IMPORT_FIELD_LABELS } from './importKinds';

const COLUMNS = [
  {
    header: 'Linha',
    renderCell: ({ rowNumber }) => <strong>{rowNumber ?? 'Valor padrão'}</strong>,
  },
  { header: 'Campo', renderCell: ({ field }) => IMPORT_FIELD_LABELS[field] ?? MISSING_VALUE },
  {
    header: 'Conteúdo',
    renderCell: ({ value }) => (value ? <code>{value}</code> : <small>Vazio</small>),
  },
  { header: 'Erro', renderCell: ({ message }) => message },
];

export default function RowErrorsPanel({ preview: { errors, errorCount }, onExclude }) {
  const rowNumbers = new Set(errors.map((error) => error.rowNumber).filter(Boolean));
  const action = rowNumbers.size > 0 && (
    <Button size="small" onClick={() => onExclude(rowNumbers)}>
      Deixar {formatCount(rowNumbers.size, 'linha', 'linhas')} de fora
    </Button>
  );

  return (
    <Panel title="Erros" actions={action}>
      <DataTable
        label="Erros"
        columns={COLUMNS}
        rows={errors}
        isDense
        getRowKey={(_error, index) => index}
      />

      {errorCount > errors.length && (
        <small>
          Estes são os primeiros {errors.length} de {formatInteger(errorCount)} erros.
        </small>
      )}
    </Panel>
  );
}
