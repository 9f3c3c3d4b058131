import { SetupError } from '../instance/SetupError.js';

/** Runs `main`, and reports a `SetupError` as one line with exit code 1. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
