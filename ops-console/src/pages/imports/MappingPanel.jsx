import './MappingPanel.css';

import DataTable from '../../components/DataTable';
import DebouncedInput from '../../components/DebouncedInput';
import Panel from '../../components/Panel';
import Select from '../../components/Select';
import { IMPORT_FIELD_LABELS } from './importKinds';
import LayoutOptions from './LayoutOptions';

export default function MappingPanel({ preview: { mapping, missingFields }, options, onChange }) {
  const { columns = {}, defaults = {}, shouldSkipExisting = false } = options;
  // The chosen column shows at once, before its preview arrives.
  const getColumnIndex = ({ field, columnIndex }) =>
    field in columns ? columns[field] : columnIndex;

  function changeColumn(field, indexText) {
    onChange({ columns: { ...columns, [field]: indexText === '' ? null : Number(indexText) } });
  }

  const tableColumns = [
    {
      header: 'Campo',
      renderCell: ({ field, isRequired }) => (
        <div className="row">
          <strong>{IMPORT_FIELD_LABELS[field]}</strong>
          {!isRequired && <small>opcional</small>}
        </div>
      ),
    },
    {
      header: 'Coluna da planilha',
      renderCell: (row) => (
        <Select
          aria-label={`Coluna de ${IMPORT_FIELD_LABELS[row.field]}`}
          aria-invalid={missingFields.includes(row.field)}
          value={getColumnIndex(row) ?? ''}
          onChange={(event) => changeColumn(row.field, event.target.value)}
        >
          <option value="">Nenhuma</option>
          {mapping.columns.map(({ header }, index) => (
            <option key={index} value={index}>
              {header || `Coluna ${index + 1}`}
            </option>
          ))}
        </Select>
      ),
    },
    {
      header: 'Primeira linha',
      renderCell: (row) => <small>{mapping.columns[getColumnIndex(row)]?.example}</small>,
    },
    {
      header: 'Padrão para os novos',
      renderCell: ({ field, acceptsDefault }) =>
        acceptsDefault && (
          <div className="control">
            <DebouncedInput
              aria-label={`Padrão de ${IMPORT_FIELD_LABELS[field]}`}
              value={defaults[field]}
              onChange={(text) =>
                onChange({ defaults: { ...defaults, [field]: text || undefined } })
              }
            />
          </div>
        ),
    },
  ];

  return (
    <div className="import-mapping">
      <Panel title="Colunas" actions={<LayoutOptions mapping={mapping} onChange={onChange} />}>
        <DataTable
          label="Colunas"
          columns={tableColumns}
          rows={mapping.fields}
          getRowKey={(row) => row.field}
        />
        <label className="choice">
          <input
            type="checkbox"
            checked={shouldSkipExisting}
            onChange={(event) => onChange({ shouldSkipExisting: event.target.checked })}
          />
          Só adicionar os novos, sem alterar os que já estão cadastrados
        </label>
      </Panel>
    </div>
  );
}
