import FigureList from '../../components/FigureList';
import { formatInteger } from '../../utils/numbers';

export default function ImportCounts({ counts }) {
  return (
    <FigureList
      figures={{
        'Linhas lidas': formatInteger(counts.rowCount),
        Novos: formatInteger(counts.createdCount),
        'Com mudança': formatInteger(counts.updatedCount),
        'Sem mudança': formatInteger(counts.unchangedCount),
        'Linhas repetidas': formatInteger(counts.duplicateCount),
      }}
    />
  );
}
