import AccountStatusScreen from '../accountStatus/AccountStatusScreen';
import TermsScreen from '../terms/TermsScreen';
import OnboardingScreen from './OnboardingScreen';
import ResubmissionScreen from './ResubmissionScreen';

export default [
  { name: 'Onboarding', component: OnboardingScreen, access: 'signedOut' },
  { name: 'Terms', component: TermsScreen, access: 'any' },
  { name: 'AccountStatus', component: AccountStatusScreen },
  { name: 'Resubmission', component: ResubmissionScreen },
];
