import Pager from './Pager';
import QueryResult from './QueryResult';

/** Renders `children(items)` and the pager of `list`, which is the result of `usePagedQuery`. */
export default function PagedResult({ list, emptyState, children }) {
  return (
    <QueryResult query={list.query}>
      {({ items }) => (
        <>
          {items.length > 0 ? children(items) : emptyState}
          <Pager {...list.pager} />
        </>
      )}
    </QueryResult>
  );
}
