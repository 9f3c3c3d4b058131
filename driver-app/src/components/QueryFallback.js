import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/** Stands in for the data of `query`: its error with a retry, or `skeleton` while it loads. */
export default function QueryFallback({ query: { error, refetch }, skeleton = <ListSkeleton /> }) {
  if (!error) return skeleton;
  return (
    <ErrorState
      isOffline={error.isNetworkError}
      message={error.isNetworkError ? undefined : error.title}
      onRetry={refetch}
    />
  );
}
