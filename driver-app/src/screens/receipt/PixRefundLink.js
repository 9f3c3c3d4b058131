import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { formatCents } from '../../utils/money';

export default function PixRefundLink({ receipt }) {
  const navigation = useNavigation();
  const restriction = usePaymentRestriction();

  return (
    <ListPanel>
      <ListItem
        icon={Undo2}
        title="Devolver este Pix"
        subtitle={restriction?.title ?? `Até ${formatCents(receipt.refundableCents)}`}
        isDisabled={restriction !== null}
        onPress={() => navigation.navigate('PixRefund', { transactionId: receipt.id })}
      />
    </ListPanel>
  );
}
