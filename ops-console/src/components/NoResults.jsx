import { SearchX } from 'lucide-react';
import { useSearchParams } from 'react-router';

import Button from './Button';
import EmptyState from './EmptyState';

export default function NoResults({ description = 'Confira a busca ou tente outros filtros.' }) {
  const [, setSearchParams] = useSearchParams();

  return (
    <EmptyState icon={SearchX} tone="neutral" title="Nada encontrado" description={description}>
      <Button onClick={() => setSearchParams({})}>Limpar filtros</Button>
    </EmptyState>
  );
}
