import axios from 'axios';

import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */
/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryOptions<Schemas[Name], ApiError>} Query
 */

const REQUEST_TIMEOUT_MS = 30_000;
/** For uploads, exports, and the reports that read every posting. */
export const LONG_REQUEST_TIMEOUT_MS = 300_000;

/** Its calls resolve to the response body and reject with an `ApiError`. */
export const api = axios.create({ baseURL: '/staff', timeout: REQUEST_TIMEOUT_MS });

api.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    throw await ApiError.fromAxiosError(error);
  },
);

/** Returns the `useQuery` options of a GET request. */
export function buildQuery(path, params, config) {
  return { queryKey: [path, params], queryFn: () => api.get(path, { params, ...config }) };
}
