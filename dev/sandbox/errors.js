import { ValidationError } from 'yup';

import { HttpError } from '../clients/httpClient.js';

/** A refusal by the sandbox itself. Routes throw it, and `handleError` sends it. */
export class SandboxError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

/** Sends an error as `{status, code, detail}`. A refusal by the server is relayed unchanged. */
export function handleError(error, _request, response, _next) {
  if (error instanceof HttpError) {
    response.status(error.status).json(error.body);
  } else if (error instanceof ValidationError) {
    response.status(422).json({ status: 422, code: 'validation_failed', detail: error.message });
  } else if (error.message === 'fetch failed') {
    const detail = `the server did not respond: ${error.cause.message}`;
    response.status(502).json({ status: 502, code: 'server_unreachable', detail });
  } else {
    const { status = 500, code = 'sandbox_error', message: detail } = error;
    if (status === 500) console.error(error);
    response.status(status).json({ status, code, detail });
  }
}
