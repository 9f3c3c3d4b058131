import './ProgressStep.css';

import { Upload } from 'lucide-react';

import EmptyState from '../../components/EmptyState';
import Panel from '../../components/Panel';
import { formatInteger } from '../../utils/numbers';

/** `progress` is null until the server has validated the upload. */
export default function ProgressStep({ progress }) {
  const changeCount = progress ? progress.counts.createdCount + progress.counts.updatedCount : 1;
  const description = progress
    ? `${formatInteger(progress.writtenCount)} de ${formatInteger(changeCount)} linhas gravadas.`
    : 'Enviando e conferindo a planilha.';

  return (
    <Panel>
      <EmptyState icon={Upload} title="Importando" description={description}>
        <progress
          className="import-progress"
          aria-label="Progresso da importação"
          value={progress?.writtenCount ?? 0}
          max={changeCount}
        />
      </EmptyState>
    </Panel>
  );
}
