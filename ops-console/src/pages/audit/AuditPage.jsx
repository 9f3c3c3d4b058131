import { History, X } from 'lucide-react';

import { buildAuditEntriesQuery } from '../../api/audit';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoResults from '../../components/NoResults';
import Page from '../../components/Page';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import Select from '../../components/Select';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { AUDIT_GROUPS } from '../../labels/audit';
import { joinParts } from '../../utils/text';
import AuditTable from './AuditTable';

export default function AuditPage() {
  const [{ action, staffId, subjectId }, changeFilters] = useUrlFilters();
  const list = usePagedQuery(buildAuditEntriesQuery, { action, staffId, subjectId });
  const firstEntry = list.query.isPlaceholderData ? null : list.query.data?.items[0];
  const activeFilters = [
    staffId && { name: 'staffId', label: joinParts(['Quem', firstEntry?.staffName], ': ') },
    subjectId && { name: 'subjectId', label: joinParts(['Sobre', firstEntry?.subjectName], ': ') },
  ].filter(Boolean);
  const emptyState =
    action || activeFilters.length > 0 ? (
      <NoResults />
    ) : (
      <EmptyState
        icon={History}
        title="Nenhum registro ainda"
        description="Cada ação da equipe aparece aqui assim que acontece."
      />
    );

  return (
    <Page
      title="Auditoria"
      subtitle="Tudo o que a equipe viu ou mudou, no horário de Brasília. Ninguém edita nem apaga um registro."
    >
      <Panel>
        <div className="row">
          <Select
            aria-label="Ação"
            value={action ?? ''}
            onChange={(event) => changeFilters({ action: event.target.value })}
          >
            <option value="">Todas as ações</option>
            {AUDIT_GROUPS.map(({ label, actionLabels }) => (
              <optgroup key={label} label={label}>
                {Object.entries(actionLabels).map(([value, actionLabel]) => (
                  <option key={value} value={value}>
                    {actionLabel}
                  </option>
                ))}
              </optgroup>
            ))}
          </Select>
          {activeFilters.map(({ name, label }) => (
            <Button
              key={name}
              size="small"
              icon={X}
              aria-label={`Remover o filtro ${label}`}
              onClick={() => changeFilters({ [name]: '' })}
            >
              {label}
            </Button>
          ))}
        </div>
        <PagedResult list={list} emptyState={emptyState}>
          {(entries) => <AuditTable entries={entries} onFilter={changeFilters} />}
        </PagedResult>
      </Panel>
    </Page>
  );
}
