import { randomInt } from 'es-toolkit';

export const drawBoolean = (probability) => Math.random() < probability;

/** Returns an amount from 1 to `maxCents`. */
export const drawAmountCents = (maxCents = 50_000) => randomInt(1, maxCents + 1);
