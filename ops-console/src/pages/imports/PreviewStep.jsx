import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import { formatCount } from '../../utils/numbers';
import { formatList } from '../../utils/text';
import ImportCounts from './ImportCounts';
import { IMPORT_FIELD_LABELS, IMPORT_KINDS } from './importKinds';
import MappingPanel from './MappingPanel';
import RowErrorsPanel from './RowErrorsPanel';
import SampleRowsPanel from './SampleRowsPanel';

function PreviewBanner({ kind, preview: { counts, errorCount, missingFields } }) {
  if (missingFields.length > 0) {
    return (
      <AlertBanner tone="danger" title="Faltam colunas obrigatórias">
        Escolha abaixo de onde ler:{' '}
        {formatList(missingFields.map((field) => IMPORT_FIELD_LABELS[field]))}.
      </AlertBanner>
    );
  }
  if (errorCount > 0) {
    return (
      <AlertBanner
        tone="danger"
        title={`A planilha tem ${formatCount(errorCount, 'erro', 'erros')}`}
      >
        Corrija o arquivo e envie de novo, ou deixe essas linhas de fora.
      </AlertBanner>
    );
  }
  if (counts.createdCount + counts.updatedCount === 0) {
    return (
      <AlertBanner tone="info" title="Nada para importar">
        Tudo o que está na planilha já está cadastrado.
      </AlertBanner>
    );
  }
  return (
    <AlertBanner tone="success" title="Pronta para importar">
      Nada foi salvo ainda. {counts.createdCount > 0 && IMPORT_KINDS[kind].creationNote}
    </AlertBanner>
  );
}

export default function PreviewStep({ kind, preview, options, onChange }) {
  const { excludedRowNumbers = [] } = options;
  const excludeRows = (rowNumbers) =>
    onChange({ excludedRowNumbers: [...new Set([...excludedRowNumbers, ...rowNumbers])] });

  return (
    <>
      <PreviewBanner kind={kind} preview={preview} />
      {excludedRowNumbers.length > 0 && (
        <AlertBanner
          tone="warning"
          action={
            <Button variant="link" onClick={() => onChange({ excludedRowNumbers: [] })}>
              Desfazer
            </Button>
          }
        >
          {formatCount(excludedRowNumbers.length, 'linha fica', 'linhas ficam')} de fora.
        </AlertBanner>
      )}
      <ImportCounts counts={preview.counts} />
      {preview.errorCount > 0 && <RowErrorsPanel preview={preview} onExclude={excludeRows} />}
      <MappingPanel preview={preview} options={options} onChange={onChange} />
      {preview.rows.length > 0 && <SampleRowsPanel kind={kind} rows={preview.rows} />}
    </>
  );
}
