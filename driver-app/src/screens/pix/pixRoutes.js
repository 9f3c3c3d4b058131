import PixKeysScreen from './keys/PixKeysScreen';
import PixNewKeyScreen from './keys/PixNewKeyScreen';
import PixLimitEditScreen from './limits/PixLimitEditScreen';
import PixLimitsScreen from './limits/PixLimitsScreen';
import PixReceiveAmountScreen from './receive/PixReceiveAmountScreen';
import PixReceiveScreen from './receive/PixReceiveScreen';
import PixAmountScreen from './send/PixAmountScreen';
import PixBankAccountScreen from './send/PixBankAccountScreen';
import PixBanksScreen from './send/PixBanksScreen';
import PixConfirmScreen from './send/PixConfirmScreen';
import PixHomeScreen from './send/PixHomeScreen';
import PixRefundScreen from './send/PixRefundScreen';
import PixScannerScreen from './send/PixScannerScreen';

export default [
  { name: 'PixHome', component: PixHomeScreen },
  { name: 'PixScanner', component: PixScannerScreen },
  { name: 'PixBankAccount', component: PixBankAccountScreen },
  { name: 'PixBanks', component: PixBanksScreen },
  { name: 'PixAmount', component: PixAmountScreen },
  { name: 'PixConfirm', component: PixConfirmScreen },
  { name: 'PixRefund', component: PixRefundScreen },
  { name: 'PixReceive', component: PixReceiveScreen },
  { name: 'PixReceiveAmount', component: PixReceiveAmountScreen },
  { name: 'PixKeys', component: PixKeysScreen },
  { name: 'PixNewKey', component: PixNewKeyScreen },
  { name: 'PixLimits', component: PixLimitsScreen },
  { name: 'PixLimitEdit', component: PixLimitEditScreen },
];
