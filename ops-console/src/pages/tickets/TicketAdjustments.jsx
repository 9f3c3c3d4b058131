import { useQuery } from '@tanstack/react-query';

import { buildAdjustmentsQuery } from '../../api/adjustments';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import Skeleton from '../../components/Skeleton';
import { useSession } from '../../hooks/useSession';
import AdjustmentList from '../adjustments/AdjustmentList';
import NewAdjustmentButton from '../adjustments/NewAdjustmentButton';

export default function TicketAdjustments({ ticket, order }) {
  const { isAdmin } = useSession();
  const { accountId, driverName } = ticket;
  const query = useQuery(buildAdjustmentsQuery({ accountId, ticketId: ticket.id }));

  return (
    <Panel
      title="Ajustes"
      actions={
        isAdmin && (
          <NewAdjustmentButton
            accountId={accountId}
            driverName={driverName}
            ticket={ticket}
            order={order}
            size="small"
          />
        )
      }
    >
      <QueryResult query={query} skeleton={<Skeleton count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            <AdjustmentList adjustments={items} />
          ) : (
            <p className="secondary-text">
              Nenhum ajuste. Um administrador pode pedir um crédito ou um débito.
            </p>
          )
        }
      </QueryResult>
    </Panel>
  );
}
