import { Banknote, Plus, Upload } from 'lucide-react';

import { buildAtmsQuery, deleteAtm } from '../../api/atms';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import FormDialogButton from '../../components/forms/FormDialogButton';
import NoResults from '../../components/NoResults';
import Page from '../../components/Page';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import SearchField from '../../components/SearchField';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { MISSING_VALUE } from '../../utils/numbers';
import { formatCity, formatHighway } from '../../utils/text';
import AtmFormButton from './AtmFormButton';

const COLUMNS = [
  {
    header: 'Caixa',
    renderCell: (atm) => (
      <>
        <strong>{atm.name}</strong>
        <small>{atm.address}</small>
      </>
    ),
  },
  { header: 'Cidade', renderCell: formatCity },
  { header: 'Rodovia', renderCell: (atm) => formatHighway(atm) || MISSING_VALUE },
  {
    header: 'Ações',
    align: 'end',
    renderCell: (atm) => (
      <div className="action-row">
        <AtmFormButton atm={atm} button={{ label: 'Editar', size: 'small' }} />
        <FormDialogButton
          button={{ label: 'Remover…', variant: 'caution', size: 'small' }}
          title="Remover caixa"
          description={`${atm.name} sai da lista que os motoristas veem.`}
          submitLabel="Remover caixa"
          successMessage="Caixa removido."
          isDestructive
          form={{ onSubmit: () => deleteAtm(atm.id) }}
        />
      </div>
    ),
  },
];

export default function AtmsPage() {
  const [{ query }, changeFilters] = useUrlFilters();
  const list = usePagedQuery(buildAtmsQuery, { query });
  const emptyState = query ? (
    <NoResults />
  ) : (
    <EmptyState
      icon={Banknote}
      title="Nenhum caixa ainda"
      description="Cadastre o primeiro caixa ou importe a planilha da rede."
    />
  );

  return (
    <Page
      title="Caixas 24 horas"
      actions={
        <>
          <Button icon={Upload} to="/atms/import">
            Importar planilha
          </Button>
          <AtmFormButton button={{ label: 'Novo caixa', variant: 'primary', icon: Plus }} />
        </>
      }
    >
      <Panel>
        <SearchField
          label="Nome, cidade ou rodovia"
          value={query}
          onChange={(text) => changeFilters({ query: text })}
        />
        <PagedResult list={list} emptyState={emptyState}>
          {(atms) => <DataTable label="Caixas" columns={COLUMNS} rows={atms} />}
        </PagedResult>
      </Panel>
    </Page>
  );
}
