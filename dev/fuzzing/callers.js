import { verifyContact } from '../clients/verifyContact.js';

const toBearerHeader = (token) => `Authorization: Bearer ${token}`;

// These calls replace or end the caller's token, so they have sessions of their own.
const isSignInOperation = ({ path }) => path.startsWith('/auth/');
const isOnboardingOperation = ({ path }) => path.startsWith('/onboarding');

const isEndlessStream = ({ path }) => path === '/events';

/** For each kind of caller, the operations that it tests and its authentication header. */
export const CALLERS = {
  anonymous: {
    includesOperation: ({ scheme }) => !scheme,
  },
  applicant: {
    includesOperation: isOnboardingOperation,
    async createHeader(api, { fieldValues }) {
      const [phone, email] = fieldValues.contact;
      const { token } = await verifyContact(
        api.createClient(),
        '/auth',
        phone,
        api.control.readVerificationCode,
      );
      await verifyContact(
        api.createClient(token),
        '/contacts',
        email,
        api.control.readVerificationCode,
      );
      return toBearerHeader(token);
    },
  },
  'rejected-applicant': {
    includesOperation: isOnboardingOperation,
    async createHeader({ control }) {
      return toBearerHeader((await control.createDriver({ kycStatus: 'rejected' })).token);
    },
  },
  'sign-in': {
    includesOperation: (operation) => operation.scheme && isSignInOperation(operation),
    async createHeader(api, { driver }) {
      // A contact gets at most one code in 30 seconds.
      await api.control.advanceClock(30);
      const { token } = await verifyContact(
        api.createClient(),
        '/auth',
        driver.phone,
        api.control.readVerificationCode,
      );
      return toBearerHeader(token);
    },
  },
  driver: {
    includesOperation: (operation) =>
      operation.scheme === 'driverToken' &&
      !isSignInOperation(operation) &&
      !isEndlessStream(operation),
    createHeader: (_api, { driver }) => toBearerHeader(driver.token),
  },
  station: {
    includesOperation: ({ scheme }) => scheme === 'stationKey',
    createHeader: (_api, { station }) => toBearerHeader(station.apiKey),
  },
  admin: {
    includesOperation: ({ scheme }) => scheme === 'staffCookie',
    createHeader: (_api, { admin }) => `Cookie: ${admin.cookie}`,
  },
  webhook: {
    includesOperation: ({ scheme }) => scheme === 'webhookSignature',
    // hooks.py replaces this with the signature of each request.
    createHeader: () => 'webhook-signature: placeholder',
  },
};
