import { expect, test } from 'vitest';

import openApi from '../../../server/openapi.json';
import { IDENTITY_FLAG_TAGS, REVIEW_STATUS_TAGS } from '../labels/accounts';
import { AUDIT_GROUPS } from '../labels/audit';
import { FUEL_ORDER_STATUS_TAGS } from '../labels/fuel';
import {
  SYSTEM_ACCOUNT_LABELS,
  TRANSACTION_STATUS_TAGS,
  TRANSACTION_TYPE_LABELS,
} from '../labels/money';
import { TICKET_KIND_LABELS } from '../labels/tickets';
import { IMPORT_FIELD_LABELS } from '../pages/imports/importKinds';

test.each([
  ['AuditAction', Object.assign({}, ...AUDIT_GROUPS.map((group) => group.actionLabels))],
  ['FuelOrderStatus', FUEL_ORDER_STATUS_TAGS],
  ['IdentityFlag', IDENTITY_FLAG_TAGS],
  ['ImportField', IMPORT_FIELD_LABELS],
  ['ReviewStatus', REVIEW_STATUS_TAGS],
  ['SystemAccountKind', SYSTEM_ACCOUNT_LABELS],
  ['TicketKind', TICKET_KIND_LABELS],
  ['TransactionStatus', TRANSACTION_STATUS_TAGS],
  ['TransactionType', TRANSACTION_TYPE_LABELS],
])('every %s in the OpenAPI file has a label', (schemaName, labels) => {
  const values = openApi.components.schemas[schemaName].enum;

  expect(values.filter((value) => !labels[value])).toEqual([]);
});
