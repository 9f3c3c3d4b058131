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

  function hasCurrentToken(config) {
    return config?.headers.get('Authorization') === formatAuthorization(getToken());
  }

  function readBody(response) {
    // The caller would cache one driver's data where the next one to sign in sees it.
    if (response.config.headers.has('Authorization') && !hasCurrentToken(response.config)) {
      throw ApiError.createSessionEndedError();
    }
    // axios returns a body that is not JSON, such as a proxy's page, as a string.
    if (response.data && typeof response.data === 'string') {
      throw ApiError.fromAxiosError({ message: 'the response body is not JSON', response });
    }
    return response.data;
  }

  function throwApiError(axiosError) {
    if (axios.isCancel(axiosError)) {
      throw axiosError;
    }
    const error = ApiError.fromAxiosError(axiosError);
    // A late answer to an earlier session's request says nothing about the current session.
    const isCurrentSession = hasCurrentToken(axiosError.config);
    if (isCurrentSession && error.code === 'invalid_token') {
      onUnauthorised(error);
    } else if (isCurrentSession && (error.isNetworkError || error.isServerError)) {
      onServerError(error);
    }
    throw error;
  }

  client.interceptors.request.use(addDefaultHeaders);
  client.interceptors.response.use(readBody, throwApiError);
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
