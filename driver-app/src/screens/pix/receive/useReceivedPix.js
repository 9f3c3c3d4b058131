import { useState } from 'react';

import { useAccount } from '../../../hooks/useAccount';
import { useServerTime } from '../../../hooks/useServerTime';

/** Returns each PIX that the ledger has credited since the component mounted, newest first. */
export function useReceivedPix() {
  const [mountTime] = useState(useServerTime());
  const transactions = useAccount()?.recentTransactions ?? [];
  return transactions.filter(
    ({ type, createdAt }) => type === 'pix_in' && Date.parse(createdAt) > mountTime,
  );
}
