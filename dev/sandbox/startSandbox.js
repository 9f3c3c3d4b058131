import { EventEmitter, once, setMaxListeners } from 'node:events';
import { globSync } from 'node:fs';

import express from 'express';

import { createHttpClient } from '../clients/httpClient.js';
import { isResponding } from '../instance/serverProcess.js';
import { handleError, SandboxError } from './errors.js';
import { guardGateway } from './failures/guardGateway.js';
import { startSmtpServer } from './messages/smtpServer.js';
import { createPageRouter } from './page/pageRouter.js';
import { openStore } from './store.js';
import { createSwitches } from './switches.js';
import { createWebhookSender } from './webhooks.js';

// The control API has no authentication, so it stays on loopback whatever DEV_HOST is.
const HOST = '127.0.0.1';

/** Returns the object that each feature receives. */
function createContext({ settings, apiUrls, runServerCommand, store, signal }) {
  const switches = createSwitches(store);
  const server = createHttpClient(apiUrls[0]);
  const secret = settings.GATEWAY_WEBHOOK_SECRET;
  return {
    settings,
    apiUrl: apiUrls[0],
    server,
    runServerCommand,
    getCurrentTime: async () => new Date((await server.get('/dev/clock')).currentTime),
    sendWebhook: createWebhookSender({ apiUrls, secret, switches, signal }),
    store,
    switches,
    events: new EventEmitter(),
    shutdownSignal: signal,
    gateway: express.Router(),
    control: express.Router(),
    paymentHandlers: new Map(),
    scannableSources: [],
    pageSections: [],
  };
}

/** Calls the default export of every `<directory>/feature.js` beside this file. */
async function registerFeatures(sandbox) {
  for (const file of globSync('*/feature.js', { cwd: import.meta.dirname }).sort()) {
    const { default: registerFeature } = await import(`./${file}`);
    await registerFeature(sandbox);
  }
}

function createApp(sandbox) {
  const app = express();
  app.use(express.json({ limit: '20mb' }));
  app.get('/health', async (_request, response) => {
    response.sendStatus((await isResponding(`${sandbox.apiUrl}/health`)) ? 200 : 503);
  });
  app.use('/gateway', guardGateway(sandbox), sandbox.gateway);
  app.use('/control', sandbox.control);
  app.use(createPageRouter(sandbox));
  app.use((request) => {
    throw new SandboxError(404, 'unknown_route', `no route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}

/** Starts the sandbox on `settings.SANDBOX_PORT`, for the servers that will listen on `apiUrls`. */
export async function startSandbox({ settings, apiUrls, runServerCommand }) {
  const store = await openStore(settings.DATABASE_URL);
  const shutdown = new AbortController();
  const { signal } = shutdown;
  setMaxListeners(0, signal);
  const sandbox = createContext({ settings, apiUrls, runServerCommand, store, signal });
  await registerFeatures(sandbox);

  const httpServer = createApp(sandbox).listen(Number(settings.SANDBOX_PORT), HOST);
  // Closing an idle connection first would race with the server's reuse of it.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  const smtpServer = await startSmtpServer(sandbox, HOST);
  const url = `http://${HOST}:${httpServer.address().port}`;

  return {
    url,
    gatewayUrl: `${url}/gateway`,
    smtpUrl: smtpServer.url,
    events: sandbox.events,
    async stop() {
      shutdown.abort();
      httpServer.close();
      httpServer.closeAllConnections();
      await smtpServer.stop();
      await store.close();
    },
  };
}
