import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { buildFuelOrderQuery } from '../../api/fuelOrders';
import { buildTicketQuery } from '../../api/tickets';
import AlertBanner from '../../components/AlertBanner';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import Tag from '../../components/Tag';
import { TICKET_KIND_LABELS, TICKET_STATUS_TAGS } from '../../labels/tickets';
import { formatDateTime } from '../../utils/dates';
import FuelOrderDetail from '../fuelOrders/FuelOrderDetail';
import AnswerForm from './AnswerForm';
import TicketAdjustments from './TicketAdjustments';
import TicketMessages from './TicketMessages';
import TransactionPanel from './TransactionPanel';

export default function TicketDetail({ ticketId }) {
  const query = useQuery(buildTicketQuery(ticketId));
  const { data: ticket } = query;
  const orderId = ticket?.fuelOrderId;
  const orderQuery = useQuery({ ...buildFuelOrderQuery(orderId), enabled: Boolean(orderId) });

  return (
    <>
      <Panel>
        <QueryResult query={query}>
          {() => (
            <>
              <div>
                <div className="split-row">
                  <h2>{TICKET_KIND_LABELS[ticket.kind]}</h2>
                  <Tag {...TICKET_STATUS_TAGS[ticket.status]} />
                </div>
                <p className="secondary-text">
                  <Link to={`/drivers/${ticket.accountId}`}>{ticket.driverName}</Link> · Protocolo{' '}
                  {ticket.protocolNumber}
                </p>
              </div>
              <TicketMessages ticket={ticket} />
              {ticket.status === 'closed' ? (
                <AlertBanner tone="info" title={`Encerrada em ${formatDateTime(ticket.closedAt)}`}>
                  {ticket.closingReason}
                </AlertBanner>
              ) : (
                <AnswerForm ticket={ticket} />
              )}
            </>
          )}
        </QueryResult>
      </Panel>
      {orderId && (
        <Panel>
          <QueryResult query={orderQuery}>
            {(order) => <FuelOrderDetail order={order} />}
          </QueryResult>
        </Panel>
      )}
      {!orderId && ticket?.transaction && <TransactionPanel transaction={ticket.transaction} />}
      {ticket && !orderQuery.isLoading && (
        <TicketAdjustments ticket={ticket} order={orderQuery.data} />
      )}
    </>
  );
}
