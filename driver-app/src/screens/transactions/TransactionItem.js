import ListItem from '../../components/ListItem';
import Tag from '../../components/Tag';
import { formatTime } from '../../utils/dates';
import { formatSignedCents, HIDDEN_AMOUNT } from '../../utils/money';
import { describeTransactionType, STATUS_TAGS } from './transactionTypes';

function getTexts({ type, counterparty, description }, typeLabel) {
  if (['atm', 'cashback', 'adjustment'].includes(type) || !counterparty.name) {
    return { title: typeLabel, detail: counterparty.name };
  }
  // A fill-up's description is its volume.
  const detail = type === 'fuel' && description ? description : typeLabel;
  return { title: counterparty.name, detail };
}

function getAmountColor({ direction, status }) {
  if (status === 'failed') {
    return 'textSecondary';
  }
  return direction === 'in' ? 'success' : 'text';
}

/** A row of Home and of the statement. */
export default function TransactionItem({
  transaction,
  timeText = formatTime(transaction.createdAt),
  isAmountHidden = false,
  onPress,
}) {
  const { type, status, amountCents, direction } = transaction;
  const { label, icon, tone } = describeTransactionType(type);
  const { title, detail } = getTexts(transaction, label);

  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={title}
      titleLineCount={1}
      subtitle={[detail, timeText].filter(Boolean).join(' · ')}
      value={isAmountHidden ? HIDDEN_AMOUNT : formatSignedCents(amountCents, direction)}
      valueColor={getAmountColor(transaction)}
      tag={STATUS_TAGS[status] && <Tag {...STATUS_TAGS[status]} />}
      onPress={onPress}
    />
  );
}
