import { buildServer } from '@trecho/dev';

/** Builds the server outside any test's timeout. The workers inherit the environment. */
export default async function setUpRun() {
  process.env.DEV_SERVER_BINARY = await buildServer({ isQuiet: true });
}
