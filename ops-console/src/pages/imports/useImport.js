import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { buildImportPreviewQuery, runImport } from '../../api/imports';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const OVERSIZED_FILE_ERROR = { title: 'A planilha passa de 25 MB. Divida-a em arquivos menores.' };
const UNREADABLE_FILE_ERROR = { title: 'Não deu para abrir este arquivo. Escolha um CSV ou XLSX.' };

/** Holds an import's file and options, their preview, and the run. */
export function useImport(kind) {
  const [source, setSource] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [options, setOptions] = useState({});
  const [progress, setProgress] = useState(null);
  const upload = { kind, options, ...source };

  const previewQuery = useQuery({
    ...buildImportPreviewQuery(upload),
    enabled: Boolean(source),
    placeholderData: keepPreviousData,
  });
  const run = useMutation({
    mutationFn: () => runImport(upload, setProgress),
    onSettled: () => setProgress(null),
  });
  const isCompleted = run.data?.status === 'completed';
  useUnsavedChanges(Boolean(source) && !isCompleted);

  async function selectFile(file) {
    if (file.size > MAX_FILE_BYTES) return setFileError(OVERSIZED_FILE_ERROR);
    // A browser refuses to upload a file that changed on disk, so the import keeps a copy.
    const bytes = await file.arrayBuffer().catch(() => null);
    if (!bytes) return setFileError(UNREADABLE_FILE_ERROR);

    // Row numbers do not survive an edit, and a mapping applies only to the same file.
    const { excludedRowNumbers, defaults, shouldSkipExisting, ...mapping } = options;
    setOptions({ defaults, shouldSkipExisting, ...(file.name === source?.file.name && mapping) });
    setSource({ file: new File([bytes], file.name), selectionTime: Date.now() });
    setFileError(null);
    run.reset();
  }

  const changeOptions = (changes) => setOptions((current) => ({ ...current, ...changes }));

  return {
    file: source?.file,
    fileError,
    options,
    previewQuery,
    run,
    progress,
    isCompleted,
    selectFile,
    changeOptions,
  };
}
