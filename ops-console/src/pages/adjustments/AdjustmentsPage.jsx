import { ArrowLeftRight } from 'lucide-react';

import { buildAdjustmentsQuery } from '../../api/adjustments';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import SegmentedControl from '../../components/SegmentedControl';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import AdjustmentList from './AdjustmentList';

const STATUS_OPTIONS = [
  ['pending', 'Aguardando'],
  ['approved', 'Aprovados'],
  ['rejected', 'Recusados'],
];

export default function AdjustmentsPage() {
  const [{ status = 'pending' }, changeFilters] = useUrlFilters();
  const list = usePagedQuery(buildAdjustmentsQuery, { status });

  return (
    <Page
      title="Ajustes"
      subtitle="Um administrador pede o crédito ou o débito, e o dinheiro só se move quando outro aprova."
      actions={
        <SegmentedControl
          label="Situação"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => changeFilters({ status: value })}
        />
      }
    >
      <Panel>
        <PagedResult
          list={list}
          emptyState={
            <EmptyState
              icon={ArrowLeftRight}
              title="Nenhum ajuste nesta lista"
              description="Um ajuste é pedido em uma ocorrência ou na página do motorista."
            />
          }
        >
          {(adjustments) => <AdjustmentList adjustments={adjustments} hasLinks />}
        </PagedResult>
      </Panel>
    </Page>
  );
}
