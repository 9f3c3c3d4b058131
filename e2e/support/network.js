const SERVER_ERROR = {
  status: 500,
  code: 'internal_error',
  title: 'Algo deu errado do nosso lado. Tente de novo em instantes.',
};

/**
 * Returns functions that intercept the page's requests to `apiUrl`. An `endpoint` has the form
 * `GET /fuel/:id`. Each function resolves to another that ends the interception.
 */
export function createNetworkControls(page, apiUrl) {
  async function interceptRequests(endpoint, handleRoute) {
    const [method, pathname] = endpoint.split(' ');
    const pattern = new URLPattern({ baseURL: apiUrl, pathname });
    const matchesUrl = (url) => pattern.test(url.href);
    const handler = (route) =>
      route.request().method() === method ? handleRoute(route) : route.fallback();
    await page.route(matchesUrl, handler);
    return () => page.unroute(matchesUrl, handler);
  }

  return {
    /** Keeps requests pending. They reach the server when the interception ends. */
    async holdRequests(endpoint) {
      const release = Promise.withResolvers();
      await interceptRequests(endpoint, (route) => release.promise.then(() => route.fallback()));
      return release.resolve;
    },

    /** Answers with the problem document `problem`. */
    failRequests: (endpoint, problem = SERVER_ERROR) =>
      interceptRequests(endpoint, (route) =>
        route.fulfill({ status: problem.status, json: { detail: problem.code, ...problem } }),
      ),

    /** Fails requests in transport, before they reach the server. */
    abortRequests: (endpoint) => interceptRequests(endpoint, (route) => route.abort()),

    /** Lets the server execute requests, then fails them in transport. */
    dropResponses: (endpoint) =>
      interceptRequests(endpoint, (route) => route.fetch().then(() => route.abort())),

    /** Answers with `json` and does not call the server. */
    stubResponses: (endpoint, json) =>
      interceptRequests(endpoint, (route) => route.fulfill({ json })),

    /** Answers with `editBody(body)`, where `body` is the server's own response. */
    editResponses: (endpoint, editBody) =>
      interceptRequests(endpoint, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ status: response.status(), json: editBody(await response.json()) });
      }),
  };
}
