import './AuditTable.css';

import { ListFilter } from 'lucide-react';
import { Link } from 'react-router';

import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import { findAuditGroup, getAuditActionLabel } from '../../labels/audit';
import { formatDateTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { describeAuditDetails } from './describeAuditDetails';

function FilterableCell({ name, path, onFilter }) {
  const filterLabel = `Filtrar por ${name}`;

  return (
    <div className="filterable-cell">
      {path ? <Link to={path}>{name}</Link> : name}
      <Button
        size="icon"
        icon={ListFilter}
        title={filterLabel}
        aria-label={filterLabel}
        onClick={onFilter}
      />
    </div>
  );
}

export default function AuditTable({ entries, onFilter }) {
  const columns = [
    {
      header: 'Quando',
      renderCell: (entry) => (
        <small className="unbroken-text">{formatDateTime(entry.createdAt)}</small>
      ),
    },
    {
      header: 'Quem',
      renderCell: ({ staffId, staffName }) => (
        <FilterableCell name={staffName} onFilter={() => onFilter({ staffId })} />
      ),
    },
    {
      header: 'Ação',
      renderCell: (entry) => (
        <>
          <strong>{getAuditActionLabel(entry.action)}</strong>
          <small>{joinParts(describeAuditDetails(entry))}</small>
          {entry.reason && <small className="typed-text">Motivo: {entry.reason}</small>}
        </>
      ),
    },
    {
      header: 'Sobre',
      renderCell({ action, subjectId, subjectName }) {
        const { label, subjectPath } = findAuditGroup(action);
        return (
          <FilterableCell
            name={subjectName ?? label}
            path={subjectPath && `${subjectPath}/${subjectId}`}
            onFilter={() => onFilter({ subjectId })}
          />
        );
      },
    },
  ];

  return <DataTable label="Registros da auditoria" columns={columns} rows={entries} />;
}
