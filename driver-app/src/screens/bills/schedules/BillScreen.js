import QueryFallback from '../../../components/QueryFallback';
import ScreenLayout from '../../../components/ScreenLayout';
import ReceiptScreen from '../../receipt/ReceiptScreen';
import ReceiptSkeleton from '../../receipt/ReceiptSkeleton';
import ScheduleDetails from './ScheduleDetails';
import { useBill } from './useBills';

/** Shows a bill's schedule until money moves, and its receipt from then on. */
export default function BillScreen({ navigation, route }) {
  const query = useBill(route.params.billId);
  const bill = query.data;

  if (!bill) {
    return (
      <ScreenLayout title="Conta">
        <QueryFallback query={query} skeleton={<ReceiptSkeleton />} />
      </ScreenLayout>
    );
  }
  const { transactionId } = bill;
  // The key resets the scroll position, so that a new status is in view.
  if (!transactionId) return <ScheduleDetails key={bill.status} bill={bill} />;
  return <ReceiptScreen navigation={navigation} route={{ ...route, params: { transactionId } }} />;
}
