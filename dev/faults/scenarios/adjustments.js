import { randomUUID } from 'node:crypto';

import { buildEffect } from '../journal.js';
import { drawAmountCents } from '../random.js';

const PATH = '/staff/adjustments';

/** The approver finds the request in the queue, as in the console. */
export async function runAdjustment({ admins: [requester, approver], callers, journal }, driver) {
  const { accountId } = driver;
  const [amountCents, description] = [drawAmountCents(), randomUUID()];
  await callers.fetchReply({
    path: PATH,
    headers: requester.headers,
    body: { accountId, direction: 'in', amountCents, description, reason: 'Cobrança indevida' },
  });

  const { headers } = approver;
  const query = { accountId, status: 'pending' };
  const queue = await callers.fetchReply({ method: 'GET', path: PATH, query, headers });
  const adjustment = queue.body.items.find((item) => item.description === description);
  if (!adjustment) return;
  const reply = await callers.fetchReply({ path: `${PATH}/${adjustment.id}/approve`, headers });
  // Nothing rejects an adjustment here, so this refusal means that an earlier attempt approved it.
  const isApproved = reply.status === 200 || reply.body.code === 'adjustment_already_reviewed';
  journal.recordOperation({
    name: 'adjustment',
    outcome: isApproved ? 'accepted' : 'refused',
    effects: [buildEffect(driver, 'adjustment', amountCents)],
  });
}
