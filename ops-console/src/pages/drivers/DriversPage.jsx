import { Users } from 'lucide-react';
import { Link } from 'react-router';

import { buildDriversQuery } from '../../api/drivers';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import NoResults from '../../components/NoResults';
import Page from '../../components/Page';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import SearchField from '../../components/SearchField';
import Tag from '../../components/Tag';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { getAccountTag } from '../../labels/accounts';
import { formatDate } from '../../utils/dates';
import { formatCity } from '../../utils/text';

const COLUMNS = [
  {
    header: 'Motorista',
    renderCell: (driver) => (
      <>
        <Link className="row-link" to={`/drivers/${driver.accountId}`}>
          {driver.name}
        </Link>
        <small>{formatCity(driver)}</small>
      </>
    ),
  },
  {
    header: 'CPF',
    renderCell: (driver) => <span className="unbroken-text">{driver.cpfMasked}</span>,
  },
  {
    header: 'Contatos',
    renderCell: (driver) => (
      <>
        {driver.phoneMasked}
        <small>{driver.emailMasked}</small>
      </>
    ),
  },
  { header: 'Desde', renderCell: (driver) => formatDate(driver.createdAt) },
  { header: 'Conta', renderCell: (driver) => <Tag {...getAccountTag(driver)} /> },
];

export default function DriversPage() {
  const [{ query }, changeFilters] = useUrlFilters();
  const list = usePagedQuery(buildDriversQuery, { query });
  const emptyState = query ? (
    <NoResults description="Um nome pode ser parcial. CPF, celular, e-mail e identificadores precisam estar completos." />
  ) : (
    <EmptyState
      icon={Users}
      title="Nenhum motorista ainda"
      description="Cada conta aparece aqui assim que o cadastro é enviado pelo aplicativo."
    />
  );

  return (
    <Page title="Motoristas">
      <Panel>
        <div className="row">
          <SearchField
            label="Nome, CPF, celular ou identificador"
            value={query}
            onChange={(text) => changeFilters({ query: text })}
          />
          <small>Também aceita e-mail, número da conta e o identificador de um comprovante.</small>
        </div>
        <PagedResult list={list} emptyState={emptyState}>
          {(drivers) => (
            <DataTable
              label="Motoristas"
              columns={COLUMNS}
              rows={drivers}
              getRowKey={(driver) => driver.accountId}
            />
          )}
        </PagedResult>
      </Panel>
    </Page>
  );
}
