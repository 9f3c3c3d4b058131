import { renderEmptyState } from '../page/components.js';
import { createStationClient, getSelectedStation } from './stations.js';

/** Calls `render` with the selected station's current pumps and prices, or explains why it cannot. */
export async function renderSelectedStation(sandbox, render) {
  const station = getSelectedStation(sandbox);
  if (!station) {
    return renderEmptyState('No stations yet. Create one in the console and connect its API key.');
  }
  try {
    const details = await createStationClient(sandbox, station).get('/station');
    return await render({ ...station, ...details });
  } catch (error) {
    if (error.status !== 401) throw error;
    return renderEmptyState(`The API key of ${station.name} was replaced. Connect the new key.`);
  }
}
