import { setTimeout as delay } from 'node:timers/promises';

import { SandboxError } from '../errors.js';

/** Returns middleware that checks the gateway's API key and applies the outage switches. */
export function guardGateway({ settings, switches }) {
  return async (request, _response, next) => {
    if (request.get('authorization') !== `Bearer ${settings.GATEWAY_API_KEY}`) {
      throw new SandboxError(401, 'invalid_token', 'the bearer token is not GATEWAY_API_KEY');
    }
    if (switches.get('isGatewayDown')) {
      throw new SandboxError(503, 'gateway_down', 'the isGatewayDown switch is on');
    }
    const delayMs = switches.get('gatewayDelayMs');
    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    next();
  };
}
