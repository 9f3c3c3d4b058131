import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import SectionHeader from '../../components/SectionHeader';
import Tag from '../../components/Tag';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate, formatRelativeDateTime } from '../../utils/dates';
import { formatCents, formatSignedCents } from '../../utils/money';
import { capitaliseText } from '../../utils/text';
import { describeTransactionType } from '../transactions/transactionTypes';
import { describeDeclineReason } from './declineReasons';

/** Returns the `ListItem` props that depend on the status, and a `note` that explains it. */
function describeOutcome({ kind, status, declineReason, capturedCents, expiresAt }) {
  switch (status) {
    case 'captured':
      return { value: formatSignedCents(capturedCents, 'out'), valueColor: 'text' };
    case 'held':
      return {
        tag: <Tag tone="warning" label="Reservado" />,
        note: `Confirma ou volta até ${formatDate(expiresAt)}`,
      };
    case 'declined':
      return {
        icon: Ban,
        tone: 'danger',
        tag: <Tag tone="danger" label={kind === 'purchase' ? 'Recusada' : 'Recusado'} />,
        note: describeDeclineReason(declineReason),
      };
    default:
      return { tag: <Tag label="Não cobrado" /> };
  }
}

function AuthorisationItem({ authorisation, serverTime }) {
  const navigation = useNavigation();
  const { kind, merchantName, amountCents, transactionId, createdAt } = authorisation;
  const { icon, label } = describeTransactionType(kind === 'purchase' ? 'card' : 'atm');
  const { note, ...outcomeProps } = describeOutcome(authorisation);
  const timeText = capitaliseText(formatRelativeDateTime(createdAt, serverTime));

  return (
    <ListItem
      icon={icon}
      title={merchantName || label}
      titleLineCount={1}
      subtitle={note ? `${timeText}\n${note}` : timeText}
      value={formatCents(amountCents)}
      valueColor="textSecondary"
      onPress={transactionId && (() => navigation.navigate('Receipt', { transactionId }))}
      {...outcomeProps}
    />
  );
}

/** The open holds and the latest operations of all the driver's cards, declines included. */
export default function CardActivity({ authorisations }) {
  const serverTime = useServerTime();

  if (authorisations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Uso dos seus cartões" />
      <ListPanel>
        {authorisations.map((authorisation) => (
          <AuthorisationItem
            key={`${authorisation.cardId} ${authorisation.id}`}
            authorisation={authorisation}
            serverTime={serverTime}
          />
        ))}
      </ListPanel>
    </>
  );
}
