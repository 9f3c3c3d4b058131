import './SignedAmount.css';

import { formatCents } from '../utils/numbers';

/** A change to a driver's balance. Without `direction`, `amountCents` carries the sign. */
export default function SignedAmount({ amountCents, direction }) {
  const changeCents = direction === 'out' ? -amountCents : amountCents;
  const isCredit = changeCents > 0;

  return (
    <strong className="signed-amount" data-credit={isCredit}>
      {isCredit && '+\u00a0'}
      {formatCents(changeCents)}
    </strong>
  );
}
