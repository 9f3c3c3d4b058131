import billsRoutes from '../screens/bills/billsRoutes';
import cardsRoutes from '../screens/cards/cardsRoutes';
import fuelRoutes from '../screens/fuel/fuelRoutes';
import homeRoutes from '../screens/home/homeRoutes';
import notificationsRoutes from '../screens/notifications/notificationsRoutes';
import onboardingRoutes from '../screens/onboarding/onboardingRoutes';
import paymentRoutes from '../screens/payment/paymentRoutes';
import pixRoutes from '../screens/pix/pixRoutes';
import profileRoutes from '../screens/profile/profileRoutes';
import recoveryRoutes from '../screens/recovery/recoveryRoutes';
import signInRoutes from '../screens/signIn/signInRoutes';
import statementRoutes from '../screens/statement/statementRoutes';

/**
 * @type {{
 *   name: string,
 *   component: import('react').ComponentType,
 *   options?: object,
 *   access?: 'signedIn' | 'signedOut' | 'any',
 *   isTab?: boolean,
 * }[]}
 */
const routes = [
  ...billsRoutes,
  ...cardsRoutes,
  ...fuelRoutes,
  ...homeRoutes,
  ...notificationsRoutes,
  ...onboardingRoutes,
  ...paymentRoutes,
  ...pixRoutes,
  ...profileRoutes,
  ...recoveryRoutes,
  ...signInRoutes,
  ...statementRoutes,
];

export function findTabRoute(name) {
  return routes.find((route) => route.isTab && route.name === name);
}

export function getStackRoutes(isSignedIn) {
  const allowedAccess = ['any', isSignedIn ? 'signedIn' : 'signedOut'];
  return routes.filter(
    ({ isTab, access = 'signedIn' }) => !isTab && allowedAccess.includes(access),
  );
}
