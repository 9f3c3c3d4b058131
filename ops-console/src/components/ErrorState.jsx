import { CloudOff, RotateCw, SearchX } from 'lucide-react';

import Button from './Button';
import EmptyState from './EmptyState';
import ErrorBanner from './ErrorBanner';

export default function ErrorState({ error, onRetry }) {
  // A retry cannot change the answer to a refused filter, a malformed id or an unknown one.
  if (error.status === 422) return <ErrorBanner error={error} />;
  if ([400, 404].includes(error.status)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="Registro não encontrado"
        description="Confira o endereço ou procure de novo pelo menu."
      />
    );
  }

  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title="Não deu para carregar"
      description={error.title}
    >
      <Button icon={RotateCw} onClick={() => onRetry()}>
        Tentar de novo
      </Button>
    </EmptyState>
  );
}
