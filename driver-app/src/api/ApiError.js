const NETWORK_ERROR_TITLE = 'Sem conexão. Confira o sinal e tente de novo.';
const UNEXPECTED_ERROR_TITLE = 'Algo deu errado do nosso lado. Tente de novo em instantes.';

/** The text for an error with no `title`, which means that the phone's storage failed. */
export const LOCAL_ERROR_TITLE =
  'Não deu para concluir. Confira se há espaço no celular e tente de novo.';

/**
 * A failed API call. `code` identifies the cause and `title` is the text for the driver. The
 * problem document's other members (`fieldErrors`, `lockedUntil`...) are properties too.
 * `status` is null when no response arrived.
 */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ detail, ...problem }) {
    super(detail);
    Object.assign(this, problem);
  }

  /** @param {import('axios').AxiosError} error */
  static fromAxiosError({ message, response }) {
    if (!response) {
      return new ApiError({
        status: null,
        code: 'network_error',
        title: NETWORK_ERROR_TITLE,
        detail: message,
      });
    }
    // A proxy in front of the server answers with a page of its own, not a problem document.
    const problem = response.data?.code
      ? response.data
      : { code: 'unexpected_response', title: UNEXPECTED_ERROR_TITLE, detail: message };
    const retryAfterSeconds = Number(response.headers['retry-after']) || null;
    return new ApiError({ retryAfterSeconds, ...problem, status: response.status });
  }

  static createSessionEndedError() {
    return new ApiError({
      status: 401,
      code: 'session_ended',
      title: 'Sua sessão terminou. Entre de novo.',
      detail: 'the response arrived after the session of its request had ended',
    });
  }

  get isNetworkError() {
    return this.status === null;
  }

  get isServerError() {
    return this.status >= 500;
  }

  get isPinError() {
    return ['incorrect_pin', 'pin_locked'].includes(this.code);
  }

  /** Whether the server may have executed the request although the call failed. */
  get isOutcomeUnknown() {
    return (
      this.isNetworkError ||
      this.isServerError ||
      ['idempotency_key_in_flight', 'unexpected_response'].includes(this.code)
    );
  }

  /** Whether the same request can succeed later. */
  get isTransient() {
    return this.isOutcomeUnknown || ['gateway_unavailable', 'rate_limited'].includes(this.code);
  }
}
