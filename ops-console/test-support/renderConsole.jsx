import { render, screen } from '@testing-library/react';
import { userEvent } from '@testing-library/user-event';
import { AxiosError } from 'axios';
import { createMemoryRouter, RouterProvider } from 'react-router';

import { api } from '../src/api/client';
import { routes } from '../src/routes';
import { ANALYST } from './records';

export const createPage = (...items) => ({ items, nextCursor: null });

/** Returns a response handler that answers with the problem document `problem`. */
export function refuseWith(problem) {
  return () => {
    throw new AxiosError(problem.code, null, null, null, { status: problem.status, data: problem });
  };
}

/**
 * Renders the console at `path`. `responses` maps an endpoint such as `GET /stations` to its body,
 * or to a function of the request's JSON body or query parameters. Other requests stay pending.
 */
export function renderConsole(path, responses = {}) {
  const handlers = { 'GET /me': ANALYST, ...responses };
  api.defaults.adapter = async ({ method, url, params, data }) => {
    const handler = handlers[`${method.toUpperCase()} ${url}`] ?? new Promise(() => {});
    const input = typeof data === 'string' ? JSON.parse(data) : params;
    return { data: await (typeof handler === 'function' ? handler(input) : handler) };
  };
  const router = createMemoryRouter(routes, { initialEntries: [path] });
  const user = userEvent.setup({ delay: null });
  render(<RouterProvider router={router} />);

  return {
    user,
    getUrl: () => router.createHref(router.state.location),
    pressButton: async (name) => user.click(await screen.findByRole('button', { name })),

    async fillField(label, text) {
      await user.clear(await screen.findByLabelText(label));
      await user.paste(text);
    },
  };
}
