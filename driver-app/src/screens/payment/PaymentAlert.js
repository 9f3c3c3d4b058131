import AlertBanner from '../../components/AlertBanner';

// An error with no `title` did not come from the API: the phone could not write to its storage.
const LOCAL_ERROR_TITLE = 'Não deu para concluir. Confira se há espaço no celular e tente de novo.';

/** Says why a `usePayment` or `usePinAction` is disabled, or why it was refused. */
export default function PaymentAlert({ payment: { error, restriction } }) {
  if (restriction) {
    return <AlertBanner tone="warning" title={restriction.title} message={restriction.message} />;
  }
  return error ? <AlertBanner tone="danger" message={error.title ?? LOCAL_ERROR_TITLE} /> : null;
}
