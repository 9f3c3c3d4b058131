import PinRecoveryScreen from './PinRecoveryScreen';
import StolenPhoneScreen from './StolenPhoneScreen';

export default [
  { name: 'PinRecovery', component: PinRecoveryScreen, access: 'any' },
  { name: 'StolenPhone', component: StolenPhoneScreen, access: 'any' },
];
