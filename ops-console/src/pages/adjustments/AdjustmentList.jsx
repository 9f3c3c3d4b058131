import './AdjustmentList.css';

import Button from '../../components/Button';
import SignedAmount from '../../components/SignedAmount';
import Tag from '../../components/Tag';
import { useSession } from '../../hooks/useSession';
import { ADJUSTMENT_STATUS_TAGS } from '../../labels/money';
import { formatDateTime } from '../../utils/dates';
import AdjustmentDecision from './AdjustmentDecision';
import { describeMovement } from './describeMovement';

export default function AdjustmentList({ adjustments, hasLinks = false }) {
  const { isAdmin } = useSession();

  return (
    <ul className="adjustment-list">
      {adjustments.map((adjustment) => {
        const statusTag = ADJUSTMENT_STATUS_TAGS[adjustment.status];
        return (
          <li key={adjustment.id} className="stack">
            <div className="split-row">
              <div>
                <div className="row">
                  <SignedAmount
                    amountCents={adjustment.amountCents}
                    direction={adjustment.direction}
                  />
                  <Tag {...statusTag} />
                </div>
                <strong>{describeMovement(adjustment)}</strong>
              </div>
              {isAdmin && adjustment.status === 'pending' && (
                <AdjustmentDecision adjustment={adjustment} />
              )}
            </div>
            <dl className="field-row">
              <div>
                <dt className="capital-label">No extrato</dt>
                <dd className="typed-text">{adjustment.description}</dd>
              </div>
              <div>
                <dt className="capital-label">Motivo</dt>
                <dd className="typed-text">
                  {adjustment.reason}
                  <small>
                    {adjustment.requesterName}, {formatDateTime(adjustment.createdAt)}
                  </small>
                </dd>
              </div>
              {adjustment.reviewedAt && (
                <div>
                  <dt className="capital-label">Decisão</dt>
                  <dd className="typed-text">
                    {adjustment.rejectionReason ?? statusTag.label}
                    <small>
                      {adjustment.reviewerName}, {formatDateTime(adjustment.reviewedAt)}
                    </small>
                  </dd>
                </div>
              )}
            </dl>
            {hasLinks && (
              <div className="row">
                <Button size="small" to={`/drivers/${adjustment.accountId}`}>
                  Ver motorista
                </Button>
                {adjustment.ticketId && (
                  <Button size="small" to={`/tickets/${adjustment.ticketId}`}>
                    Ver ocorrência
                  </Button>
                )}
              </div>
            )}
          </li>
        );
      })}
    </ul>
  );
}
