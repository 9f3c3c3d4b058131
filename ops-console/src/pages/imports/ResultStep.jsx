import { Check } from 'lucide-react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Panel from '../../components/Panel';
import ImportCounts from './ImportCounts';
import { IMPORT_KINDS } from './importKinds';

export default function ResultStep({ kind, counts }) {
  const { creationNote, parent, pluralNoun } = IMPORT_KINDS[kind];
  const description =
    counts.createdCount > 0 ? creationNote : 'Os valores anteriores ficaram na auditoria.';

  return (
    <>
      <Panel>
        <EmptyState
          icon={Check}
          tone="success"
          title="Importação concluída"
          description={description}
        >
          <Button variant="primary" to={parent.to}>
            Ver {pluralNoun}
          </Button>
        </EmptyState>
      </Panel>
      <ImportCounts counts={counts} />
    </>
  );
}
