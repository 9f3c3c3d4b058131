import './QueueLayout.css';

import { Navigate, NavLink, useLocation } from 'react-router';

import { formatAge } from '../utils/dates';
import ErrorState from './ErrorState';
import Pager from './Pager';
import Panel from './Panel';
import QueryResult from './QueryResult';
import Skeleton from './Skeleton';

/**
 * A list from `usePagedQuery` beside `children`, the detail of the item at `basePath/selectedId`.
 * With no selection, it opens the first item.
 */
export default function QueueLayout({
  label,
  list,
  basePath,
  selectedId,
  getItemName,
  renderItemTags,
  emptyState,
  children,
}) {
  const { search, state } = useLocation();
  const { data, error, isFetching, refetch } = list.query;
  const isEmpty = data?.items.length === 0;
  const getItemPath = (item) => `${basePath}/${item.id}${search}`;

  if (!selectedId) {
    if (error)
      return (
        <Panel>
          <ErrorState error={error} onRetry={refetch} />
        </Panel>
      );
    if (isEmpty)
      return (
        <Panel>
          {emptyState}
          <Pager {...list.pager} />
        </Panel>
      );
  }

  return (
    <div className="queue-layout">
      {!selectedId && data && !isFetching && (
        <Navigate to={getItemPath(data.items[0])} state={state} replace />
      )}
      <nav className="queue-list stack" aria-label={label}>
        <QueryResult query={list.query} skeleton={<Skeleton shape="cards" count={4} />}>
          {({ items }) =>
            items.map((item) => (
              <NavLink key={item.id} className="queue-item" to={getItemPath(item)} state={state}>
                <strong>{getItemName(item)}</strong>
                <small>{formatAge(item.createdAt)}</small>
                <span className="row">{renderItemTags(item)}</span>
              </NavLink>
            ))
          }
        </QueryResult>
        {isEmpty && <Panel>{emptyState}</Panel>}
        <Pager {...list.pager} />
      </nav>
      <div key={selectedId} className="stack">
        {selectedId ? (
          children
        ) : (
          <Panel>
            <Skeleton />
          </Panel>
        )}
      </div>
    </div>
  );
}
