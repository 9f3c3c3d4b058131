import { pressButton } from './pressButton';

/** Types `cents` on the number pad of an `AmountEntry`. */
export async function enterAmount(user, cents) {
  for (const digit of String(cents)) await pressButton(user, digit);
}
