import { randomUUID } from 'node:crypto';

import { SandboxError } from '../errors.js';
import { PAYMENT_OUTCOMES } from '../payments/payments.js';
import { buildRecipient } from './recipients.js';

/** A payment to one of these keys has its outcome whatever the `paymentOutcome` switch says. */
export const OUTCOMES_BY_KEY = new Map(
  Object.keys(PAYMENT_OUTCOMES).map((outcome) => [`${outcome}@pix.example`, outcome]),
);
export const NOT_FOUND_KEY = 'not_found@pix.example';
export const GATEWAY_DOWN_KEY = 'gateway_down@pix.example';

/** The keys that Trecho has registered, as `{keyId, key, account}` by key. */
export const getRegisteredKeys = (sandbox) => sandbox.store.getCollection('pixKeys');

function defineSwitches(switches) {
  switches.define('pixKeyLookup', {
    label: 'PIX key lookups',
    options: [
      { value: 'found', label: 'Found' },
      { value: 'not_found', label: 'Not found' },
    ],
  });
  switches.define('pixKeyRegistration', {
    label: 'New PIX keys',
    options: [
      { value: 'registered', label: 'Registered' },
      { value: 'held_by_same_owner', label: 'Held at another bank' },
      { value: 'held_by_other_owner', label: 'Held by another person' },
    ],
  });
}

export function registerDirectory(sandbox) {
  const { gateway, switches } = sandbox;
  const registeredKeys = getRegisteredKeys(sandbox);
  defineSwitches(switches);

  gateway.post('/pix/key-lookups', ({ body }, response) => {
    if (body.key === GATEWAY_DOWN_KEY) {
      throw new SandboxError(503, 'gateway_down', `key is ${GATEWAY_DOWN_KEY}`);
    }
    if (body.key === NOT_FOUND_KEY || switches.get('pixKeyLookup') === 'not_found') {
      throw new SandboxError(404, 'not_found', `the directory has no key ${body.key}`);
    }
    response.json(registeredKeys.get(body.key)?.account ?? buildRecipient(body));
  });

  gateway.put('/pix/keys/:keyId', async ({ body, params: { keyId } }, response) => {
    const outcome = body.key ? switches.get('pixKeyRegistration') : 'registered';
    const key = body.key ?? randomUUID();
    if (outcome === 'registered')
      await registeredKeys.set(key, { keyId, key, account: body.account });
    response.json({ outcome, key });
  });

  gateway.delete('/pix/keys/:keyId', async ({ params }, response) => {
    const entry = registeredKeys.list().find(({ keyId }) => keyId === params.keyId);
    if (entry) await registeredKeys.delete(entry.key);
    response.sendStatus(204);
  });
}
