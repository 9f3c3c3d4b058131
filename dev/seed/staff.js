import { createHttpClient } from '../clients/httpClient.js';
import { DEMO_STAFF } from './data/logins.js';

async function createStaffMembers(context) {
  const [admin] = await Array.fromAsync(DEMO_STAFF, (member) =>
    context.control.createStaff(member),
  );
  context.admin = createHttpClient(context.apiUrl, { Cookie: admin.cookie });
}

export default [{ daysAgo: 90, time: '08:00', run: createStaffMembers }];
