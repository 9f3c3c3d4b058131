export { createControlClient } from './clients/controlClient.js';
export { createBearerClient, createHttpClient, HttpError } from './clients/httpClient.js';
export { startApi } from './instance/startApi.js';
export { buildServer } from './instance/serverBinary.js';
