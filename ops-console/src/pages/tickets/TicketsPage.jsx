import { LifeBuoy } from 'lucide-react';
import { useParams } from 'react-router';

import { POLL_INTERVAL_MS } from '../../api/createQueryClient';
import { buildTicketsQuery } from '../../api/tickets';
import EmptyState from '../../components/EmptyState';
import NoResults from '../../components/NoResults';
import Page from '../../components/Page';
import QueueLayout from '../../components/QueueLayout';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import Select from '../../components/Select';
import Tag from '../../components/Tag';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { TICKET_KIND_LABELS } from '../../labels/tickets';
import { formatInteger } from '../../utils/numbers';
import TicketDetail from './TicketDetail';

const MAX_PROTOCOL_LENGTH = 15;

const STATUS_OPTIONS = [
  ['open', 'Abertas'],
  ['answered', 'Respondidas'],
  ['closed', 'Encerradas'],
];

/** Reads the digits of text such as "Protocolo 100.001". Text without digits matches no ticket. */
const parseProtocolNumber = (text) => Number(text.replace(/\D/g, '').slice(0, MAX_PROTOCOL_LENGTH));

export default function TicketsPage() {
  const { ticketId } = useParams();
  const [{ status = 'open', kind, protocol }, changeFilters] = useUrlFilters('/tickets');
  const { openTicketCount } = useQueueCounts();
  const params = protocol ? { protocolNumber: parseProtocolNumber(protocol) } : { status, kind };
  const list = usePagedQuery(buildTicketsQuery, params, { refetchInterval: POLL_INTERVAL_MS });
  const emptyState =
    protocol || kind || status !== 'open' ? (
      <NoResults />
    ) : (
      <EmptyState
        icon={LifeBuoy}
        tone="success"
        title="Fila em dia"
        description="Relatos de motoristas e alertas do sistema aparecem aqui assim que chegam."
      />
    );

  return (
    <Page
      title="Ocorrências"
      tags={
        openTicketCount > 0 && (
          <Tag tone="warning" label={`${formatInteger(openTicketCount)} aguardando`} />
        )
      }
    >
      <div className="split-row">
        <div className="row">
          <SegmentedControl
            label="Situação"
            options={STATUS_OPTIONS}
            value={params.status}
            onChange={(value) => changeFilters({ status: value, protocol: '' })}
          />
          <Select
            aria-label="Tipo"
            options={{ '': 'Todos os tipos', ...TICKET_KIND_LABELS }}
            value={params.kind ?? ''}
            onChange={(event) => changeFilters({ kind: event.target.value, protocol: '' })}
          />
        </div>
        <SearchField
          label="Número do protocolo"
          value={protocol}
          onChange={(text) => changeFilters({ protocol: text })}
        />
      </div>
      <QueueLayout
        label="Lista de ocorrências"
        list={list}
        basePath="/tickets"
        selectedId={ticketId}
        getItemName={(ticket) => ticket.driverName}
        renderItemTags={(ticket) => (
          <Tag
            tone={ticket.kind === 'driver_report' ? 'info' : 'warning'}
            label={TICKET_KIND_LABELS[ticket.kind]}
          />
        )}
        emptyState={emptyState}
      >
        <TicketDetail ticketId={ticketId} />
      </QueueLayout>
    </Page>
  );
}
