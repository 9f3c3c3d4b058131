import { act, screen } from '@testing-library/react-native';

import { buildStation, TRUCK } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const CHEAPER_STATION = buildStation({
  id: 'station-2',
  name: 'Posto Tuiuiú',
  lat: -16.71,
  dieselS10Cents: 598,
  cashbackCentsPerLitre: 8,
});
const SNAPSHOT = {
  exportedAt: '2027-01-02T15:00:00Z',
  stations: [CHEAPER_STATION, buildStation()],
  atms: [],
};

const buildPage = (items) => ({ items, nextCursor: null, tankLitres: 600 });

function renderStations({
  stations = [buildStation()],
  truck = TRUCK,
  responses,
  ...options
} = {}) {
  return renderScreen('Stations', {
    responses: {
      'GET /stations': buildPage(stations),
      'GET /truck': () => Response.json(truck),
      ...responses,
    },
    ...options,
  });
}

async function findStationNames() {
  return (await screen.findAllByText(/^Posto /)).map(({ props }) => props.children);
}

test('shows the price after cashback', async () => {
  await renderStations({
    stations: [buildStation({ dieselS10Cents: 619, cashbackCentsPerLitre: 10 })],
  });

  expect(await screen.findByText('Sai por R$ 6,09 o litro')).toBeOnTheScreen();
});

test("starts with the truck's usual diesel", async () => {
  await renderStations({
    stations: [buildStation({ dieselS500Cents: 605 })],
    truck: { ...TRUCK, fuelType: 'diesel_s500' },
  });

  expect(await screen.findByText('R$ 6,05')).toBeOnTheScreen();
});

test('shows the saving on a full tank', async () => {
  await renderStations({ stations: [buildStation({ savingCents: 11_400 })] });

  expect(await screen.findByText('R$ 114 a menos no seu tanque de 600 L')).toBeOnTheScreen();
});

test('shows the age of a stale price', async () => {
  await renderStations({
    stations: [buildStation({ dieselS10UpdatedAt: '2026-12-30T12:00:00Z' })],
  });

  expect(await screen.findByText('Preço informado há 9 dias')).toBeOnTheScreen();
});

test('marks a disconnected station as unavailable', async () => {
  await renderStations({ stations: [buildStation({ isOnline: false })] });

  expect(await screen.findByText('Indisponível pelo app agora')).toBeOnTheScreen();
});

test('requests the cheapest stations around the position', async () => {
  const { user, server } = await renderStations();

  await user.press(await screen.findByRole('tab', { name: 'Mais barato' }));
  await findStationNames();

  expect(server.getRequests('GET /stations').at(-1).query).toEqual({
    lat: '-16.4673',
    lng: '-54.6372',
    sort: 'price',
    fuelType: 'diesel_s10',
  });
});

test('searches by text when location is blocked', async () => {
  const { user, server } = await renderStations({
    preset: { permissions: { location: 'blocked' } },
  });

  await user.paste(screen.getByRole('searchbox'), ' br163 ');
  await findStationNames();

  expect(server.getRequests('GET /stations').at(-1).query).toEqual({
    query: 'br163',
    sort: 'distance',
    fuelType: 'diesel_s10',
  });
});

test('lists stations once location is granted', async () => {
  const { user } = await renderStations({ preset: { permissions: { location: 'undetermined' } } });

  await pressButton(user, 'Permitir localização');

  expect(await findStationNames()).toEqual(['Posto Serra Azul']);
});

test('explains that location services are off', async () => {
  await renderStations({ preset: { position: null } });

  expect(await screen.findByText(/Ligue a localização/)).toBeOnTheScreen();
});

test('offers to turn location services on after a press, not on each return', async () => {
  const { user, device } = await renderStations({ preset: { position: null } });
  await pressButton(user, 'Tentar de novo');
  await screen.findByText(/Ligue a localização/);

  await act(() => device.controls.setForeground(true));

  expect(device.controls.state.locationPromptCount).toBe(1);
});

test('offers a retry when the request fails and no copy is stored', async () => {
  await renderStations({ responses: { 'GET /stations': createProblem(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});

test('opens a station in the maps app', async () => {
  const { user, device } = await renderStations();

  await user.press(await screen.findByText('Posto Serra Azul'));
  await pressButton(user, 'Abrir no mapa');

  expect(device.controls.state.openedMaps).toEqual([
    { lat: -16.4704, lng: -54.6372, label: 'Posto Serra Azul' },
  ]);
});

describe('offline', () => {
  const preset = { locationSnapshot: SNAPSHOT };

  test('sorts the bundled snapshot by distance', async () => {
    await renderStations({ isOnline: false, preset });

    expect(await findStationNames()).toEqual(['Posto Serra Azul', 'Posto Tuiuiú']);
  });

  test('sorts the bundled snapshot by price', async () => {
    const { user } = await renderStations({ isOnline: false, preset });

    await user.press(await screen.findByRole('tab', { name: 'Mais barato' }));

    expect(await findStationNames()).toEqual(['Posto Tuiuiú', 'Posto Serra Azul']);
  });

  test('shows the age of the snapshot', async () => {
    await renderStations({ isOnline: false, preset });

    expect(await screen.findByText(/Atualizado 02\/01 às 12:00/)).toBeOnTheScreen();
  });

  test('prefers the last server results to the snapshot', async () => {
    const stations = [buildStation({ dieselS10Cents: 641 })];
    const { setOnline } = await renderStations({ stations, preset });
    await findStationNames();

    await setOnline(false);
    await screen.findByText('Posto Tuiuiú');

    expect(screen.getByText('R$ 6,41')).toBeOnTheScreen();
  });

  test('disables the scanner', async () => {
    await renderStations({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Ler QR da bomba' })).toBeDisabled();
  });
});
