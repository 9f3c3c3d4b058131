export function describeMovement({ direction, driverName, stationName }) {
  const otherParty = stationName ?? 'Trecho';
  return direction === 'in'
    ? `De ${otherParty} para ${driverName}`
    : `De ${driverName} para ${otherParty}`;
}
