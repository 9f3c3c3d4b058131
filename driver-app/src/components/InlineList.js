import AlertBanner from './AlertBanner';
import AppText from './AppText';
import ListPanel from './ListPanel';
import ListSkeleton from './ListSkeleton';

/** A few `items` of `query` inside another screen, with compact loading, empty and error states. */
export default function InlineList({ query, items, errorMessage, emptyMessage, renderItem }) {
  if (query.error) {
    return (
      <AlertBanner
        message={errorMessage}
        actionLabel="Tentar de novo"
        onActionPress={query.refetch}
      />
    );
  }
  if (!items) return <ListSkeleton rowCount={2} />;
  if (items.length === 0) return <AppText color="textSecondary">{emptyMessage}</AppText>;
  return <ListPanel>{items.map(renderItem)}</ListPanel>;
}
