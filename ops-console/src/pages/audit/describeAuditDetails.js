import { describeChanges, describeFields } from '../../labels/fields';

/** The field of the actions whose `from` and `to` are single values, not records. */
const CHANGED_FIELD_NAMES = {
  station_rate_changed: 'cashbackCentsPerLitre',
  contact_changed: 'contact',
};

export function describeAuditDetails({ action, details }) {
  if (!('from' in details)) return describeFields(details);
  const fieldName = CHANGED_FIELD_NAMES[action];
  const toRecord = (value) => (fieldName ? { [fieldName]: value } : value);
  return describeChanges(toRecord(details.from), toRecord(details.to));
}
