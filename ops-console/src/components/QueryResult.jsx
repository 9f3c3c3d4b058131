import AlertBanner from './AlertBanner';
import Button from './Button';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders `children(data)`, or the query's loading or error state. A failed refresh keeps the data
 * on the page, with any form that is open in it.
 */
export default function QueryResult({ query, skeleton = <Skeleton />, children }) {
  const { data, error, isFetching, refetch } = query;
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;

  return (
    <>
      {error && !isFetching && (
        <AlertBanner
          tone="warning"
          action={
            <Button size="small" onClick={() => refetch()}>
              Atualizar
            </Button>
          }
          title="Estes dados podem estar desatualizados"
        >
          {error.title}
        </AlertBanner>
      )}
      {children(data)}
    </>
  );
}
