import axios from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
// Two photos take about 100 s on a 2G link.
const UPLOAD_TIMEOUT_MS = 180_000;

/** @typedef {import('axios').AxiosInstance} ApiClient */

/**
 * Returns an axios instance whose calls resolve to the response body and reject with an `ApiError`.
 * `onServerError` receives 5xx responses, timeouts and transport errors.
 *
 * @returns {ApiClient}
 */
export function createApiClient({ baseUrl, createUuid, getToken, onUnauthorised, onServerError }) {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  function addDefaultHeaders(config) {
    const shouldOverwrite = false;
    config.headers.set('Idempotency-Key', createUuid(), shouldOverwrite);
    if (getToken()) {
      config.headers.set('Authorization', formatAuthorization(getToken()), shouldOverwrite);
    }
    return config;
  }

  function throwApiError(axiosError) {
    if (axios.isCancel(axiosError)) {
      throw axiosError;
    }
    const error = ApiError.fromAxiosError(axiosError);
    // A late answer to an earlier session's request says nothing about the current session.
    const isCurrentSession =
      axiosError.config?.headers.get('Authorization') === formatAuthorization(getToken());
    if (isCurrentSession && error.status === 401) {
      onUnauthorised(error);
    } else if (isCurrentSession && (error.isNetworkError || error.isServerError)) {
      onServerError(error);
    }
    throw error;
  }

  client.interceptors.request.use(addDefaultHeaders);
  client.interceptors.response.use((response) => response.data, throwApiError);
  return client;
}

export function formatAuthorization(token) {
  return `Bearer ${token}`;
}

/** Returns the request config that sends a payment under its stored `idempotencyKey`. */
export function withIdempotencyKey(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Returns the request config of a photo upload. `onProgress` receives a fraction from 0 to 1. */
export function withUploadProgress(onProgress) {
  return {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  };
}
