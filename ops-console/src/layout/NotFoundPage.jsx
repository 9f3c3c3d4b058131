import { MapPinOff } from 'lucide-react';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Page from '../components/Page';
import Panel from '../components/Panel';

export default function NotFoundPage() {
  return (
    <Page title="Página não encontrada">
      <Panel>
        <EmptyState
          icon={MapPinOff}
          title="Este endereço não existe"
          description="Confira o endereço ou escolha uma página no menu."
        >
          <Button to="/">Ir para o início</Button>
        </EmptyState>
      </Panel>
    </Page>
  );
}
