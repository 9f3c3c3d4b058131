export function formatCity({ city, uf }) {
  return `${city}, ${uf}`;
}

/** Returns "BR-163, km 118 · Rondonópolis, MT". Off the highway, the street address leads. */
export function formatLocationAddress(location) {
  const { address, highway, highwayKm } = location;
  const road = highway && highwayKm != null ? `${highway}, km ${highwayKm}` : highway;
  return [road ?? address, formatCity(location)].filter(Boolean).join(' · ');
}
