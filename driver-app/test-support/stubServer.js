/** A response that fails in transport. */
export const NETWORK_ERROR = () => Promise.reject(new TypeError('fetch failed'));

/** A response that never arrives, for loading states. */
export const NO_RESPONSE = () => new Promise(() => {});

/** Returns a response that is a problem document with `extraFields`. */
export function createProblem(status, code, title = code, extraFields = {}) {
  return () => Response.json({ status, code, title, detail: code, ...extraFields }, { status });
}

function matchesRoute(route, { method, path }) {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

async function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/form-data')) {
    return Object.fromEntries(await request.formData());
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
}

async function parseRequest(request) {
  const url = new URL(request.url);
  return {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(request.headers),
    body: await readBody(request),
  };
}

function toResponse(result) {
  if (result instanceof Response) {
    return result;
  }
  return result == null ? new Response(null, { status: 204 }) : Response.json(result);
}

/**
 * Stubs the API at the `fetch` level. `initialResponses` maps a route such as `GET /fuel/:id` to a
 * JSON body, to null for a 204, or to a function of the request that returns either or a `Response`.
 */
export function createStubServer(initialResponses) {
  const responses = { ...initialResponses };
  const requests = [];
  const closure = Promise.withResolvers();

  function findResponse(request) {
    const route = Object.keys(responses).findLast((key) => matchesRoute(key, request));
    return route
      ? responses[route]
      : createProblem(404, 'not_found', `No stub for ${request.method} ${request.path}`);
  }

  return {
    async fetch(input, init) {
      const request = await parseRequest(new Request(input, init));
      requests.push(request);
      const response = findResponse(request);
      const result = typeof response === 'function' ? response(request) : response;
      return toResponse(await Promise.race([result, closure.promise.then(NETWORK_ERROR)]));
    },
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
    setResponse(route, response) {
      responses[route] = response;
    },
    /** Fails the requests that are still open, which clears their timeouts. */
    close: closure.resolve,
  };
}
