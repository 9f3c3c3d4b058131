import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';

import AlertBanner from '../../components/AlertBanner';

const MONEY_RETURNED_MESSAGE = 'O valor voltou para o seu saldo.';

/** Explains every status except `completed`. */
export default function ReceiptStatusBanner({ receipt: { status, direction, failureReason } }) {
  switch (status) {
    case 'pending':
      return (
        <AlertBanner
          tone="warning"
          icon={Hourglass}
          title="Não precisa pagar de novo."
          message="Só falta a confirmação. Esta tela se atualiza sozinha."
        />
      );
    case 'failed':
      return <AlertBanner tone="danger" title={MONEY_RETURNED_MESSAGE} message={failureReason} />;
    case 'reversed':
      return (
        <AlertBanner
          icon={Undo2}
          title="Esta movimentação foi desfeita."
          message={direction === 'out' ? MONEY_RETURNED_MESSAGE : 'O valor saiu do seu saldo.'}
        />
      );
    default:
      return null;
  }
}
