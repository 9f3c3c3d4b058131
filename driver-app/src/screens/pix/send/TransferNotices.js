import AlertBanner from '../../../components/AlertBanner';
import { formatTime } from '../../../utils/dates';
import { formatCents } from '../../../utils/money';

export default function TransferNotices({ lookup, amountCents }) {
  const duplicate = lookup.recentPayments.find((payment) => payment.amountCents === amountCents);

  return (
    <>
      {duplicate && (
        <AlertBanner
          tone="warning"
          title="Pix repetido?"
          message={`Você já enviou ${formatCents(amountCents)} para ${lookup.name} às ${formatTime(duplicate.createdAt)}.`}
        />
      )}
      {lookup.hasRecurrenceOffer && (
        <AlertBanner message="Você paga só esta vez. O Pix Automático que o código oferece não é ativado." />
      )}
      {lookup.account && (
        <AlertBanner message="Confira os dados. Se a conta não for deste CPF ou CNPJ, o Pix é recusado e o valor volta." />
      )}
    </>
  );
}
