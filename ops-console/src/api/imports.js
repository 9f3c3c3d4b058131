/** @import { Query, Schemas } from './client' */
import { createParser } from 'eventsource-parser';

import { api, LONG_REQUEST_TIMEOUT_MS } from './client';

/**
 * @typedef {object} ImportUpload
 * @property {'stations' | 'atms'} kind
 * @property {File} file
 * @property {number} selectionTime Distinguishes this `file` from earlier ones in the cache.
 * @property {Schemas['ImportOptions']} options
 */

function postUpload(path, { file, options }, config) {
  const form = new FormData();
  form.append('file', file);
  form.append('options', JSON.stringify(options));
  return api.post(path, form, { timeout: LONG_REQUEST_TIMEOUT_MS, ...config });
}

function parseLastEvent(eventStream) {
  let lastData = 'null';
  createParser({ onEvent: ({ data }) => (lastData = data) }).feed(eventStream);
  return JSON.parse(lastData);
}

/**
 * @param {ImportUpload} upload
 * @returns {Query<'ImportPreview'>}
 */
export function buildImportPreviewQuery(upload) {
  const { kind, selectionTime, options } = upload;
  const path = `/imports/${kind}/preview`;
  return {
    queryKey: [path, selectionTime, options],
    queryFn: ({ signal }) => postUpload(path, upload, { signal }),
    // A refresh would upload the file again.
    staleTime: 'static',
  };
}

/**
 * Resolves to the last progress event. `onProgress` receives the earlier ones.
 *
 * @param {ImportUpload} upload
 * @returns {Promise<Schemas['ImportProgress'] | null>}
 */
export async function runImport(upload, onProgress) {
  const eventStream = await postUpload(`/imports/${upload.kind}`, upload, {
    onDownloadProgress: ({ event }) => onProgress(parseLastEvent(event.target.responseText)),
  });
  return parseLastEvent(eventStream);
}
