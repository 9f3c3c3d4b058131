import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, cleanup, render, userEvent } from '@testing-library/react-native';

import AppProviders from '../src/AppProviders';
import { createAppServices } from '../src/createAppServices';
import RootNavigator from '../src/navigation/RootNavigator';
import { findTabRoute } from '../src/navigation/routes';
import { createTestDevice } from './createTestDevice';
import { buildAccount } from './fixtures';
import { restartApp } from './renderApp';
import { createStubServer, NO_RESPONSE } from './stubServer';

const openServers = [];

afterEach(async () => {
  await cleanup();
  openServers.splice(0).forEach((server) => server.close());
});

async function createTestApp({ account, responses, preset, isOnline = true, isSignedIn = true }) {
  const server = createStubServer({
    'GET /account': buildAccount(account),
    'GET /events': NO_RESPONSE,
    ...responses,
  });
  openServers.push(server);
  const device = createTestDevice({
    apiUrl: 'https://api.trecho.test',
    preset: { isConnected: isOnline, ...preset },
    fetchFromApi: server.fetch,
  });

  const services = createAppServices(device);
  await services.session.restore();
  if (isSignedIn) {
    await services.session.signIn('test-token');
  }
  if (isSignedIn && account !== null) {
    await services.stores.account.getState().setAccount(buildAccount(account));
  }

  return {
    device,
    server,
    services,
    user: userEvent.setup(),
    restart: () => restartApp(device),
    refreshData: () => act(services.sync.refreshData),
    setOnline: (isConnected) => act(() => device.controls.setConnected(isConnected)),
  };
}

/**
 * Opens the route `name` in the app's real navigator, on a fake device and a stub server.
 *
 * @param {string} name
 * @param {object} [options]
 * @param {object} [options.params] The route's parameters.
 * @param {object | null} [options.account] Overrides for `buildAccount`; null for none cached.
 * @param {object} [options.responses] See `createStubServer`.
 * @param {object} [options.preset] See `createFakeDevice`.
 * @param {boolean} [options.isOnline]
 * @param {boolean} [options.isSignedIn]
 * @param {(services: object) => unknown} [options.prepareServices] Runs before the first render.
 */
export async function renderScreen(name, { params, prepareServices, ...options } = {}) {
  const app = await createTestApp(options);
  await prepareServices?.(app.services);
  const navigation = createNavigationContainerRef();
  await render(
    <AppProviders services={app.services}>
      <RootNavigator ref={navigation} />
    </AppProviders>,
  );
  await act(() =>
    findTabRoute(name)
      ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
      : navigation.navigate(name, params, { pop: true }),
  );
  return { ...app, navigation, getCurrentRoute: () => navigation.getCurrentRoute() };
}

/** Renders `element` inside the app's providers. Takes the options of `renderScreen`. */
export async function renderComponent(element, options = {}) {
  const app = await createTestApp(options);
  await render(element, {
    wrapper: ({ children }) => (
      <AppProviders services={app.services}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    ),
  });
  return app;
}
