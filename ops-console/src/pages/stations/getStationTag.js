import { formatAge } from '../../utils/dates';

/** Returns the `Tag` props of the station's most serious condition. */
export function getStationTag(station) {
  if (!station.isEnabled) return { label: 'Desativado', tone: 'neutral' };
  if (!station.active) return { label: 'Inativo', tone: 'neutral' };
  if (!station.lastPolledAt) return { label: 'Nunca se conectou', tone: 'danger' };
  if (!station.isOnline) {
    return { label: `Sem conexão ${formatAge(station.lastPolledAt)}`, tone: 'danger' };
  }
  if (station.isPriceStale) {
    const [oldestUpdate] = [station.dieselS10UpdatedAt, station.dieselS500UpdatedAt].sort();
    return { label: `Preço parado ${formatAge(oldestUpdate)}`, tone: 'warning' };
  }
  return { label: 'Conectado', tone: 'success' };
}
