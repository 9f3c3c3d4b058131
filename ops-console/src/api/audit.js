/** @import { Query } from './client' */
import { buildQuery } from './client';

/** @returns {Query<'Page_AuditEntry'>} */
export const buildAuditEntriesQuery = (params) => buildQuery('/audit-entries', params);
