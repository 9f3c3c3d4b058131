/** A failure that the developer can correct. Scripts print its message without a stack trace. */
export class SetupError extends Error {
  name = 'SetupError';
}
