const NETWORK_ERROR_TITLE = 'Sem conexão com o servidor. Confira a rede e tente de novo.';
export const UNEXPECTED_ERROR_TITLE = 'Algo deu errado do nosso lado. Tente de novo em instantes.';

/**
 * A failed API call, with the members of its problem document: `code`, the user's `title`, and
 * `fieldErrors`. `status` is null when no response arrived.
 */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ detail, ...problem }) {
    super(detail);
    Object.assign(this, problem);
  }

  /** @param {import('axios').AxiosError} error */
  static async fromAxiosError({ message: detail, response }) {
    if (!response) return new ApiError({ status: null, title: NETWORK_ERROR_TITLE, detail });

    const { data, status } = response;
    const isJsonBlob = data instanceof Blob && data.type.includes('json');
    const body = isJsonBlob ? JSON.parse(await data.text()) : data;
    // A proxy in front of the server answers with a page of its own, not a problem document.
    return new ApiError(body?.code ? body : { status, title: UNEXPECTED_ERROR_TITLE, detail });
  }
}
