import SignInCodeScreen from './SignInCodeScreen';
import SignInContactScreen from './SignInContactScreen';
import SignInPinScreen from './SignInPinScreen';
import WelcomeScreen from './WelcomeScreen';

export default [
  { name: 'Welcome', component: WelcomeScreen, access: 'signedOut' },
  { name: 'SignInContact', component: SignInContactScreen, access: 'signedOut' },
  { name: 'SignInCode', component: SignInCodeScreen, access: 'signedOut' },
  { name: 'SignInPin', component: SignInPinScreen, access: 'signedOut' },
];
