import { selectIsSignedIn } from '../stores/sessionStore';
import { buildStatusRoute } from './paymentDestinations';

/** The stack at the PIN step. Back leads to the contact, since a verification code works once. */
export const SIGN_IN_PIN_ROUTES = [
  { name: 'Welcome' },
  { name: 'SignInContact' },
  { name: 'SignInPin' },
];

/** The stack of an unfinished sign-in, by the session's `nextStep`. */
export const SIGN_IN_STEP_ROUTES = {
  pin: SIGN_IN_PIN_ROUTES,
  pinRecovery: [...SIGN_IN_PIN_ROUTES, { name: 'PinRecovery' }],
};

const NEXT_STEP_ROUTES = {
  ...SIGN_IN_STEP_ROUTES,
  onboarding: [{ name: 'Welcome' }, { name: 'Onboarding' }],
};

/** Returns the stack to open at launch or after a sign-in: it resumes whatever was interrupted. */
export function getInitialRoutes(stores) {
  const session = stores.session.getState();
  if (!selectIsSignedIn(session)) {
    return NEXT_STEP_ROUTES[session.nextStep] ?? [{ name: 'Welcome' }];
  }

  const attempt = stores.payments.getState().attempts.at(-1);
  const upperRoute = attempt ? buildStatusRoute(attempt.idempotencyKey) : session.entryRoute;
  return upperRoute ? [{ name: 'Tabs' }, upperRoute] : [{ name: 'Tabs' }];
}
