import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';

export default function OriginalReceiptLink({ receipt }) {
  const navigation = useNavigation();

  return (
    <ListPanel>
      <ListItem
        icon={ReceiptText}
        title="Ver o comprovante original"
        onPress={() => navigation.push('Receipt', { transactionId: receipt.originalTransactionId })}
      />
    </ListPanel>
  );
}
