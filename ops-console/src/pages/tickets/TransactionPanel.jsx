import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import SignedAmount from '../../components/SignedAmount';
import Tag from '../../components/Tag';
import { TRANSACTION_STATUS_TAGS, TRANSACTION_TYPE_LABELS } from '../../labels/money';
import { formatDateTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export default function TransactionPanel({ transaction }) {
  const { name, docMasked, institution } = transaction.counterparty;

  return (
    <Panel
      title={TRANSACTION_TYPE_LABELS[transaction.type]}
      tags={<Tag {...TRANSACTION_STATUS_TAGS[transaction.status]} />}
    >
      <KeyValueList
        entries={{
          Valor: (
            <SignedAmount amountCents={transaction.amountCents} direction={transaction.direction} />
          ),
          Data: formatDateTime(transaction.createdAt),
          'Outra parte': joinParts([name, docMasked]),
          Instituição: institution,
          Descrição: transaction.description,
          Identificador: <code>{transaction.id}</code>,
          'Identificador do Pix': transaction.endToEndId && <code>{transaction.endToEndId}</code>,
        }}
      />
    </Panel>
  );
}
