import calculateDistanceMetres from 'haversine-distance';

import { normaliseSearchText } from '../../utils/text';

const MAX_RESULT_COUNT = 30;
const MAX_RECORD_COUNT = 300;
// A highway or a kilometre marker, such as "BR 163" or "km 20", or else one word.
const TERM_PATTERN = /[a-z]{2}\W*\d+|[^\s,./-]+/gi;
const STOP_WORDS = ['', 'rodovia'];

/**
 * Returns the bundled locations overlaid with `records`, the server's last word on each location
 * that it has listed. A record is a location with its `receivedAt`, or `{id, isRemoved: true}`.
 */
export function mergeLocations({ records, bundledLocations, exportedAt }) {
  const recordedIds = new Set(records.map(({ id }) => id));
  const unrecordedLocations = bundledLocations
    .filter(({ id }) => !recordedIds.has(id))
    .map((location) => ({ ...location, receivedAt: Date.parse(exportedAt) }));
  return [...records.filter(({ isRemoved }) => !isRemoved), ...unrecordedLocations];
}

/** Returns the `knownLocations` that the server's list of those nearest to `position` skipped. */
export function findRemovedLocations(knownLocations, nearestLocations, position) {
  const listedIds = new Set(nearestLocations.map(({ id }) => id));
  const getDistance = (location) => calculateDistanceMetres(position, location);
  const radiusMetres = Math.max(0, ...nearestLocations.map(getDistance));
  return knownLocations.filter(
    (location) => !listedIds.has(location.id) && getDistance(location) < radiusMetres,
  );
}

/** Returns `records` with the server's latest answer first, and without the oldest ones. */
export function updateRecords(records, { listedLocations, removedLocations, receivedAt }) {
  const newRecords = [
    ...listedLocations.map((location) => ({ ...location, receivedAt })),
    ...removedLocations.map(({ id }) => ({ id, isRemoved: true })),
  ];
  const newIds = new Set(newRecords.map(({ id }) => id));
  return [...newRecords, ...records.filter(({ id }) => !newIds.has(id))].slice(0, MAX_RECORD_COUNT);
}

function buildSearchText({ name, highway, highwayKm, city, uf }) {
  // Drivers type BR-040 as "br40" too.
  const parts = [
    name,
    city,
    uf,
    highway,
    highway?.replace('-0', '-'),
    highwayKm && `km${highwayKm}`,
  ];
  return parts.filter(Boolean).map(normaliseSearchText).join(' ');
}

function filterByQuery(locations, query) {
  const terms = (query.match(TERM_PATTERN) ?? [])
    .map(normaliseSearchText)
    .filter((term) => !STOP_WORDS.includes(term));
  return locations.filter((location) => {
    const searchText = buildSearchText(location);
    return terms.length > 0 && terms.every((term) => searchText.includes(term));
  });
}

/** Searches as the server does. Fields that were true only at the time of a response are dropped. */
export function searchLocations(locations, { position, query }) {
  return (query ? filterByQuery(locations, query) : locations)
    .map(({ isOnline, savingCents, ...location }) => ({
      ...location,
      distanceMetres: position ? calculateDistanceMetres(position, location) : null,
    }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres)
    .slice(0, MAX_RESULT_COUNT);
}
