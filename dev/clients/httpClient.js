import { randomUUID } from 'node:crypto';

const REQUEST_TIMEOUT_MS = 60_000;

/** A response with a status outside 2xx. `body` is parsed when it is JSON. */
export class HttpError extends Error {
  constructor({ method, url, status, body }) {
    super(`${method} ${url.pathname} returned ${status}: ${JSON.stringify(body)}`);
    this.name = 'HttpError';
    this.status = status;
    this.body = body;
  }
}

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return body;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

function decodeBody(response) {
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson ? response.json() : response.text();
}

/**
 * Returns a JSON client for `baseUrl`. Its verb methods resolve to the response body and
 * reject with an `HttpError`. Each request has a new `Idempotency-Key` unless one is given.
 */
export function createHttpClient(baseUrl, defaultHeaders = {}) {
  async function sendRequest(method, path, { query = {}, body, headers, signal } = {}) {
    const url = new URL(baseUrl + path);
    for (const [name, value] of Object.entries(query)) {
      if (value != null) url.searchParams.set(name, value);
    }
    const response = await fetch(url, {
      method,
      headers: { 'Idempotency-Key': randomUUID(), ...defaultHeaders, ...headers },
      body: encodeBody(body),
      signal: signal ?? AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const result = {
      status: response.status,
      headers: response.headers,
      body: await decodeBody(response),
    };
    if (!response.ok) throw new HttpError({ method, url, ...result });
    return result;
  }

  async function fetchBody(method, path, options) {
    return (await sendRequest(method, path, options)).body;
  }

  return {
    sendRequest,
    get: (path, query, options) => fetchBody('GET', path, { query, ...options }),
    post: (path, body, options) => fetchBody('POST', path, { body, ...options }),
    put: (path, body, options) => fetchBody('PUT', path, { body, ...options }),
    patch: (path, body, options) => fetchBody('PATCH', path, { body, ...options }),
    delete: (path, body, options) => fetchBody('DELETE', path, { body, ...options }),
  };
}

/** Returns a client that authenticates with a driver's token or a station's API key. */
export function createBearerClient(apiUrl, token) {
  return createHttpClient(apiUrl, { Authorization: `Bearer ${token}` });
}
