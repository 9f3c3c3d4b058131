import { FileSpreadsheet } from 'lucide-react';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import { formatCount } from '../../utils/numbers';
import FileButton from './FileButton';
import FileStep from './FileStep';
import { IMPORT_KINDS } from './importKinds';
import PreviewStep from './PreviewStep';
import ProgressStep from './ProgressStep';
import ResultStep from './ResultStep';
import { useImport } from './useImport';

function RunFailure({ run }) {
  if (run.isIdle) return null;
  if (run.error?.code) return <ErrorBanner error={run.error} />;
  if (run.data?.status === 'failed') {
    return (
      <AlertBanner tone="danger" title="A importação falhou">
        Nada foi salvo. Tente de novo.
      </AlertBanner>
    );
  }
  return (
    <AlertBanner tone="warning" title="A conexão caiu durante a importação">
      Ela pode ter terminado no servidor. Importe de novo para confirmar: nada é duplicado.
    </AlertBanner>
  );
}

export default function ImportPage({ kind }) {
  const {
    file,
    fileError,
    options,
    previewQuery,
    run,
    progress,
    isCompleted,
    selectFile,
    changeOptions,
  } = useImport(kind);
  const { parent, singularNoun, pluralNoun } = IMPORT_KINDS[kind];
  const pageProps = { title: `Importar ${pluralNoun}`, subtitle: file?.name, parent };

  if (!file) {
    return (
      <Page {...pageProps}>
        <ErrorBanner error={fileError} />
        <FileStep kind={kind} onSelect={selectFile} />
      </Page>
    );
  }
  if (run.isPending)
    return (
      <Page {...pageProps}>
        <ProgressStep progress={progress} />
      </Page>
    );
  if (isCompleted)
    return (
      <Page {...pageProps}>
        <ResultStep kind={kind} counts={run.data.counts} />
      </Page>
    );

  const { data: preview, isFetching } = previewQuery;
  const changeCount = preview?.isValid
    ? preview.counts.createdCount + preview.counts.updatedCount
    : 0;
  // Each of these options can leave the server with no row to read.
  const hasRowOverride =
    (options.sheetName ?? options.headerRowNumber ?? options.excludedRowNumbers?.[0]) != null;
  const actions = (
    <>
      <FileButton icon={FileSpreadsheet} onSelect={selectFile}>
        Trocar arquivo
      </FileButton>
      <Button
        variant="primary"
        isPending={isFetching}
        isDisabled={changeCount === 0}
        onClick={() => run.mutate()}
      >
        Importar {changeCount > 0 && formatCount(changeCount, singularNoun, pluralNoun)}
      </Button>
    </>
  );

  return (
    <Page {...pageProps} actions={actions}>
      <ErrorBanner error={fileError} />
      <RunFailure run={run} />
      {preview ? (
        <PreviewStep kind={kind} preview={preview} options={options} onChange={changeOptions} />
      ) : (
        <Panel>
          <QueryResult query={previewQuery} />
          {hasRowOverride && (
            <div className="row">
              <Button
                onClick={() =>
                  changeOptions({ sheetName: null, headerRowNumber: null, excludedRowNumbers: [] })
                }
              >
                Voltar à leitura automática
              </Button>
            </div>
          )}
        </Panel>
      )}
    </Page>
  );
}
