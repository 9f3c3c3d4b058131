import WithdrawScreen from '../withdraw/WithdrawScreen';
import CardActivationScreen from './CardActivationScreen';
import CardPinScreen from './CardPinScreen';
import CardReplacementScreen from './CardReplacementScreen';
import CardRequestScreen from './CardRequestScreen';
import CardScreen from './CardScreen';

export default [
  { name: 'Card', component: CardScreen },
  { name: 'CardReplacement', component: CardReplacementScreen },
  { name: 'CardRequest', component: CardRequestScreen },
  { name: 'CardActivation', component: CardActivationScreen },
  { name: 'CardPin', component: CardPinScreen },
  { name: 'Withdraw', component: WithdrawScreen },
];
