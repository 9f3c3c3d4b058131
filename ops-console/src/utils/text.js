const listFormat = new Intl.ListFormat('pt-BR');

/** Joins `items` as a sentence does: "CNPJ, nome e cidade". */
export const formatList = (items) => listFormat.format(items);

/** Joins the `parts` that have a value. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

export const formatCity = ({ city, uf }) => `${city}, ${uf}`;

export function formatHighway({ highway, highwayKm }) {
  return joinParts([highway, highwayKm != null && `km\u00a0${highwayKm}`], ', ');
}

export const formatPumpCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;
