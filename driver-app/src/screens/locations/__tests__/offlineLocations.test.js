import {
  findRemovedLocations,
  mergeLocations,
  searchLocations,
  updateRecords,
} from '../offlineLocations';

const POSITION = { lat: -16, lng: -54 };
const NEAR = {
  id: 'near',
  city: 'Rondonópolis',
  uf: 'MT',
  highway: 'BR-163',
  lat: -16.1,
  lng: -54,
};
const MIDDLE = { id: 'middle', city: 'Pedra Preta', uf: 'MT', highway: null, lat: -17, lng: -54 };
const FAR = { id: 'far', city: 'Santos', uf: 'SP', highway: 'BR-101', lat: -23, lng: -46 };

const getIds = (locations) => locations.map(({ id }) => id);

test('sorts by distance from the position', () => {
  const results = searchLocations([FAR, NEAR, MIDDLE], { position: POSITION });

  expect(getIds(results)).toEqual(['near', 'middle', 'far']);
});

test.each(['br163', 'Rodovia BR 163', 'RONDONOPOLIS', 'rondonópolis, mt'])(
  'matches "%s"',
  (query) => {
    expect(getIds(searchLocations([FAR, NEAR, MIDDLE], { query }))).toEqual(['near']);
  },
);

test('a server record replaces the bundled location', () => {
  const locations = mergeLocations({
    records: [{ id: 'near', dieselS10Cents: 619 }],
    bundledLocations: [{ id: 'near', dieselS10Cents: 550 }],
  });

  expect(locations).toEqual([{ id: 'near', dieselS10Cents: 619 }]);
});

test('a location counts as removed only inside the radius of the results', () => {
  expect(findRemovedLocations([NEAR, MIDDLE, FAR], [MIDDLE], POSITION)).toEqual([NEAR]);
});

test('a removed location hides its bundled copy', () => {
  const records = updateRecords([], { listedLocations: [], removedLocations: [NEAR] });

  expect(getIds(mergeLocations({ records, bundledLocations: [NEAR, FAR] }))).toEqual(['far']);
});

test('the oldest record is evicted beyond 300', () => {
  const oldRecords = Array.from({ length: 300 }, (_, index) => ({ id: index }));

  const records = updateRecords(oldRecords, { listedLocations: [NEAR], removedLocations: [] });

  expect(getIds(records)).toEqual(['near', ...getIds(oldRecords.slice(0, 299))]);
});
