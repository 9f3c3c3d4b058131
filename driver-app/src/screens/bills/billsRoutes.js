import BillHomeScreen from './entry/BillHomeScreen';
import BillScannerScreen from './entry/BillScannerScreen';
import BillAmountScreen from './review/BillAmountScreen';
import BillReviewScreen from './review/BillReviewScreen';
import BillScreen from './schedules/BillScreen';
import ScheduledBillsScreen from './schedules/ScheduledBillsScreen';

export default [
  { name: 'BillHome', component: BillHomeScreen },
  { name: 'BillScanner', component: BillScannerScreen },
  { name: 'BillAmount', component: BillAmountScreen },
  { name: 'BillReview', component: BillReviewScreen },
  { name: 'Bill', component: BillScreen },
  { name: 'ScheduledBills', component: ScheduledBillsScreen },
];
