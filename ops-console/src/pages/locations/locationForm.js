import { object, string } from 'yup';

import { formatCoordinate } from '../../utils/numbers';

export const LOCATION_NUMBER_FORMATS = {
  highwayKm: 'highway_km',
  lat: 'coordinate',
  lng: 'coordinate',
};

export const locationSchema = object({
  name: string().trim().required('Informe o nome.'),
  city: string().trim().required('Informe a cidade.'),
  uf: string().trim().required('Informe a UF.'),
  lat: string().trim().required('Informe a latitude.'),
  lng: string().trim().required('Informe a longitude.'),
});

/** Returns the form text of a station's or an ATM's `location`, or blank text without one. */
export function getLocationValues(location = {}) {
  const getText = (name, formatValue = String) =>
    location[name] == null ? '' : formatValue(location[name]);

  return {
    name: getText('name'),
    address: getText('address'),
    highway: getText('highway'),
    highwayKm: getText('highwayKm'),
    city: getText('city'),
    uf: getText('uf'),
    lat: getText('lat', formatCoordinate),
    lng: getText('lng', formatCoordinate),
  };
}
