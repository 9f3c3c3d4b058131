import { LOCAL_ERROR_TITLE } from '../../api/ApiError';
import AlertBanner from '../../components/AlertBanner';

/** Says why a `usePayment` or `usePinAction` is disabled, or why it was refused. */
export default function PaymentAlert({ payment: { error, restriction } }) {
  if (restriction) {
    return <AlertBanner tone="warning" title={restriction.title} message={restriction.message} />;
  }
  return error ? <AlertBanner tone="danger" message={error.title ?? LOCAL_ERROR_TITLE} /> : null;
}
