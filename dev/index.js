export { createControlClient } from './clients/controlClient.js';
export { createBearerClient, createHttpClient, HttpError } from './clients/httpClient.js';
export { buildExample, buildServer } from './instance/serverBinary.js';
export { SetupError } from './instance/SetupError.js';
export { startApi } from './instance/startApi.js';
export { signWebhook } from './sandbox/webhooks.js';
export { runScript } from './scripts/runScript.js';
