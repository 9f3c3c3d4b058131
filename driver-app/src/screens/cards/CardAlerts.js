import AlertBanner from '../../components/AlertBanner';
import { useAccount } from '../../hooks/useAccount';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCents } from '../../utils/money';
import { describeDeclineReason } from './declineReasons';

const DECLINE_ALERT_DURATION_MS = 30 * 60 * 1000;
const DECLINE_TITLES = { purchase: 'Compra recusada', withdrawal: 'Saque recusado' };

const getCreationTime = ({ createdAt }) => Date.parse(createdAt);

/** Returns the newest authorisation if it is a decline that the driver may still be resolving. */
function findCurrentDecline(authorisations, serverTime) {
  const [latest] = [...authorisations].sort(
    (first, second) => getCreationTime(second) - getCreationTime(first),
  );
  const isCurrent =
    latest?.status === 'declined' &&
    serverTime - getCreationTime(latest) < DECLINE_ALERT_DURATION_MS;
  return isCurrent ? latest : null;
}

export default function CardAlerts({ authorisations }) {
  const receivableCents = useAccount()?.receivableCents;
  const decline = findCurrentDecline(authorisations, useServerTime());

  return (
    <>
      {receivableCents > 0 && (
        <AlertBanner
          tone="warning"
          title={`${formatCents(receivableCents)} a devolver.`}
          message="Uma cobrança passou do seu saldo. Descontamos das próximas entradas, sem juros."
        />
      )}
      {decline && (
        <AlertBanner
          tone="danger"
          title={`${DECLINE_TITLES[decline.kind]}: ${formatCents(decline.amountCents)}.`}
          message={`${describeDeclineReason(decline.declineReason)}.`}
        />
      )}
    </>
  );
}
