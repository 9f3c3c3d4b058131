import { Download, Fuel } from 'lucide-react';

import { buildFillUpsQuery } from '../../api/stations';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { FILL_UP_COLUMNS } from './orderColumns';

export default function FillUpsTab({ station }) {
  const list = usePagedQuery(buildFillUpsQuery, { stationId: station.id });

  return (
    <Panel
      title="Abastecimentos"
      actions={
        <Button icon={Download} to={`/stations/${station.id}/totals`}>
          Exportar por período
        </Button>
      }
    >
      <PagedResult
        list={list}
        emptyState={
          <EmptyState
            icon={Fuel}
            title="Nenhum abastecimento ainda"
            description="Eles aparecem aqui quando o posto informa os litros e o total."
          />
        }
      >
        {(orders) => <DataTable label="Abastecimentos" columns={FILL_UP_COLUMNS} rows={orders} />}
      </PagedResult>
    </Panel>
  );
}
