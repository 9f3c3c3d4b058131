import { formatCents } from '../../utils/money';
import { formatLitres } from '../../utils/units';
import { buildBillReceiptRows } from '../bills/billRows';
import { CARD_KIND_LABELS } from '../cards/cardKinds';
import { FUEL_TYPE_LABELS } from '../fuel/fuelTypes';
import { describeTransactionType } from '../transactions/transactionTypes';

function buildPartyRow(label, { name, docMasked, institution }) {
  const detail = [docMasked, institution].filter(Boolean).join(' · ');
  return name && { label, value: name, detail };
}

function buildFuelRows({ payer, payee, fuel }) {
  return [
    { label: 'Pago por', value: payer.name },
    {
      label: 'Posto',
      value: payee.name,
      detail: `${payee.docMasked} · bomba ${fuel.pumpNumber}`,
    },
    { label: 'Combustível', value: FUEL_TYPE_LABELS[fuel.fuelType] },
    { label: 'Litros', value: formatLitres(fuel.litresMilli) },
    { label: 'Preço por litro', value: formatCents(fuel.pricePerLitreCents) },
  ];
}

function buildCashbackRows({ payee, counterparty, fuel }) {
  return [
    { label: 'Cashback para', value: payee.name },
    { label: 'Posto', value: counterparty.name },
    { label: 'Litros', value: formatLitres(fuel.litresMilli) },
    { label: 'Cashback por litro', value: formatCents(fuel.cashbackCentsPerLitre) },
  ];
}

function buildTransferRows({ type, payer, payee, description, endToEndId, refundedCents }) {
  return [
    { label: 'Tipo', value: describeTransactionType(type).label },
    buildPartyRow('Para', payee),
    buildPartyRow('Pago por', payer),
    description && { label: endToEndId ? 'Mensagem' : 'Descrição', value: description },
    refundedCents > 0 && { label: 'Devolvido', value: formatCents(refundedCents) },
  ];
}

function buildCardRows(receipt) {
  const { kind, last4, merchantCity, refundedCents } = receipt.card;
  return [
    ...buildTransferRows({ ...receipt, refundedCents }),
    last4 && { label: 'Cartão', value: `${CARD_KIND_LABELS[kind]}, final ${last4}` },
    merchantCity && { label: 'Cidade', value: merchantCity },
  ];
}

function buildDetailRows(receipt) {
  if (receipt.bill) {
    return [...buildTransferRows(receipt), ...buildBillReceiptRows(receipt.bill)];
  }
  if (receipt.card) {
    return buildCardRows(receipt);
  }
  if (receipt.fuel) {
    return receipt.type === 'cashback' ? buildCashbackRows(receipt) : buildFuelRows(receipt);
  }
  return buildTransferRows(receipt);
}

/** Returns the `KeyValueList` items of a receipt. */
export function buildReceiptRows(receipt) {
  return [...buildDetailRows(receipt), { label: 'Tarifa', value: formatCents(receipt.feeCents) }];
}
