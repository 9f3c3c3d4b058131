/** @import { Query, Schemas } from './client' */
import { api, buildQuery, LONG_REQUEST_TIMEOUT_MS } from './client';

/** @returns {Query<'StaffStationList'>} */
export const buildStationsQuery = (params) => buildQuery('/stations', params);

/** @returns {Query<'StationNetworkSummary'>} */
export const buildNetworkSummaryQuery = () => buildQuery('/stations/summary');

/** @returns {Query<'StationDetail'>} */
export const buildStationQuery = (stationId) => buildQuery(`/stations/${stationId}`);

/** @returns {Query<'Page_StationPriceChange'>} */
export const buildPriceHistoryQuery = ({ stationId, cursor }) =>
  buildQuery(`/stations/${stationId}/price-history`, { cursor });

/** @returns {Query<'Page_FuelOrder'>} */
export const buildFillUpsQuery = ({ stationId, cursor }) =>
  buildQuery(`/stations/${stationId}/fill-ups`, { cursor });

/** @returns {Query<'Page_StationPayout'>} */
export const buildPayoutsQuery = ({ stationId, cursor }) =>
  buildQuery(`/stations/${stationId}/payouts`, { cursor });

/** @returns {Query<'Page_StationDailyTotal'>} */
export const buildDailyTotalsQuery = (stationId, period) =>
  buildQuery(`/stations/${stationId}/daily-totals`, period);

/**
 * @param {'fill-ups' | 'daily-totals'} reportName
 * @returns {Promise<Blob>}
 */
export function exportStationReport(stationId, reportName, period) {
  const config = { params: period, responseType: 'blob', timeout: LONG_REQUEST_TIMEOUT_MS };
  return api.get(`/stations/${stationId}/${reportName}.csv`, config);
}

/**
 * @param {Schemas['NewStationRequest']} station
 * @returns {Promise<Schemas['CreatedStation']>}
 */
export const createStation = (station) => api.post('/stations', station);

/** @param {Schemas['StationRequest']} station */
export const updateStation = (stationId, station) => api.put(`/stations/${stationId}`, station);

export const activateStation = (stationId, reason) =>
  api.post(`/stations/${stationId}/activate`, { reason });

export const deactivateStation = (stationId, reason) =>
  api.post(`/stations/${stationId}/deactivate`, { reason });

/** @param {Schemas['StationPricingRequest']} pricing */
export const changePricing = (stationId, pricing) =>
  api.put(`/stations/${stationId}/prices`, pricing);

/** @returns {Promise<Schemas['StationApiKey']>} */
export const issueApiKey = (stationId, reason) =>
  api.post(`/stations/${stationId}/api-key`, { reason });

export const addPump = (stationId, number) => api.post(`/stations/${stationId}/pumps`, { number });

export const removePump = (stationId, pumpCode) =>
  api.delete(`/stations/${stationId}/pumps/${pumpCode}`);

/** @param {Schemas['StationPayoutRequest']} payout */
export const recordPayout = (stationId, payout) =>
  api.post(`/stations/${stationId}/payouts`, payout);
