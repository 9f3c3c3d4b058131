import { LOCAL_ERROR_TITLE } from '../../api/ApiError';
import AlertBanner from '../../components/AlertBanner';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import { READ_ONLY_RESTRICTIONS } from '../../hooks/usePaymentRestriction';

/** Says why a `usePayment` or `usePinAction` is disabled, or why it was refused. */
export default function PaymentAlert({ payment: { error, restriction } }) {
  if (READ_ONLY_RESTRICTIONS[restriction?.cause]) {
    return <ReadOnlyBanner message="Aguarde a conexão voltar." />;
  }
  if (restriction) {
    return <AlertBanner tone="warning" title={restriction.title} message={restriction.message} />;
  }
  return error ? <AlertBanner tone="danger" message={error.title ?? LOCAL_ERROR_TITLE} /> : null;
}
