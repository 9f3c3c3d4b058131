import './DriverTimeline.css';

import { History } from 'lucide-react';
import { Link } from 'react-router';

import { buildTimelineQuery } from '../../api/drivers';
import EmptyState from '../../components/EmptyState';
import PagedResult from '../../components/PagedResult';
import Panel from '../../components/Panel';
import SignedAmount from '../../components/SignedAmount';
import Tag from '../../components/Tag';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { formatDateTime } from '../../utils/dates';
import { describeTimelineEntry } from './describeTimelineEntry';

function TimelineItem({ entry }) {
  const { icon: Icon, tone, title, detail, tag, path } = describeTimelineEntry(entry);

  return (
    <li>
      <span className="timeline-icon" data-tone={tone}>
        <Icon />
      </span>
      <div>
        <div className="row">
          {path ? <Link to={path}>{title}</Link> : <strong>{title}</strong>}
          {tag && <Tag {...tag} />}
        </div>
        <small>{detail}</small>
        {entry.kind === 'transaction' && (
          <small>
            <code>{entry.id}</code>
          </small>
        )}
      </div>
      <div>
        {entry.amountCents != null && <SignedAmount amountCents={entry.amountCents} />}
        <small>{formatDateTime(entry.createdAt)}</small>
      </div>
    </li>
  );
}

export default function DriverTimeline({ accountId }) {
  const list = usePagedQuery(buildTimelineQuery, { accountId });

  return (
    <Panel title="Linha do tempo">
      <PagedResult
        list={list}
        emptyState={
          <EmptyState
            icon={History}
            title="Nada por aqui"
            description="Movimentações, ocorrências e ações da equipe aparecem nesta lista."
          />
        }
      >
        {(entries) => (
          <ol className="timeline">
            {entries.map((entry) => (
              <TimelineItem key={entry.id} entry={entry} />
            ))}
          </ol>
        )}
      </PagedResult>
    </Panel>
  );
}
