import { formatCents } from '../../utils/money';
import { MILLILITRES_PER_LITRE } from '../../utils/units';

/** Returns `{cents, updatedAt}` for a litre of `fuelType`, or undefined if it is not a diesel. */
export function getDieselPrice(station, fuelType) {
  return {
    diesel_s10: { cents: station.dieselS10Cents, updatedAt: station.dieselS10UpdatedAt },
    diesel_s500: { cents: station.dieselS500Cents, updatedAt: station.dieselS500UpdatedAt },
  }[fuelType];
}

export function getNetPriceCents(station, fuelType) {
  return getDieselPrice(station, fuelType).cents - station.cashbackCentsPerLitre;
}

/** Returns what `maxCents` buys and earns at most. The server computes the real figures. */
export function estimateFillUp({ maxCents, priceCents, cashbackCentsPerLitre }) {
  const litresMilli = Math.floor((maxCents * MILLILITRES_PER_LITRE) / priceCents);
  const cashbackCents = Math.floor((litresMilli * cashbackCentsPerLitre) / MILLILITRES_PER_LITRE);
  return { litresMilli, cashbackCents };
}

export function formatCentsPerLitre(cents) {
  return `${formatCents(cents)}/L`;
}
