import KeyRound from 'lucide-react-native/icons/key-round';

import EmptyState from '../../../components/EmptyState';
import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import { usePaymentRestriction } from '../../../hooks/usePaymentRestriction';
import PaymentAlert from '../../payment/PaymentAlert';
import AccountDetails from './AccountDetails';
import NewKeyButton from './NewKeyButton';

/** The screen for a `usePixKeys` result that is loading, failed or empty. */
export default function NoKeysLayout({ title, query, skeleton }) {
  const paymentRestriction = usePaymentRestriction();
  // Neither receiving nor registering a key needs the PIN.
  const restriction = paymentRestriction?.cause === 'pin_locked' ? null : paymentRestriction;

  if (!query.keys) {
    return (
      <ScreenLayout title={title}>
        <QueryFallback query={query} skeleton={skeleton} />
        {query.error && <AccountDetails />}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={title} footer={<NewKeyButton isDisabled={restriction !== null} />}>
      <PaymentAlert payment={{ restriction }} />
      <EmptyState
        icon={KeyRound}
        title="Você ainda não tem chave"
        description="Com uma chave, você recebe o frete pelo celular, pelo CPF ou por QR."
      />
      <AccountDetails />
    </ScreenLayout>
  );
}
