/** @import { Schemas } from './client' */
import { api } from './client';

/**
 * Has the server parse the form `values` that `formats` names. A blank value becomes null.
 *
 * @param {Record<string, Schemas['NumberFormat']>} formats
 * @returns {Promise<Record<string, number | null>>}
 */
export async function parseNumbers(values, formats) {
  const blankFields = {};
  const typedFields = {};
  for (const [name, format] of Object.entries(formats)) {
    if (values[name].trim()) typedFields[name] = { format, text: values[name] };
    else blankFields[name] = null;
  }
  return { ...blankFields, ...(await api.post('/numbers/parse', typedFields)) };
}
