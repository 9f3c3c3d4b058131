import { randomUUID } from 'node:crypto';

import { object, string } from 'yup';

import { createStaffSession, getStaffMembers, STAFF_PASSWORD } from './staffMembers.js';

const staffSchema = object({
  name: string().default('Ana Beatriz Souza'),
  email: string()
    .email()
    .default(() => `equipe.${randomUUID().slice(0, 8)}@trecho.example`),
  role: string().oneOf(['admin', 'analyst']).default('admin'),
});

export default function registerStaff(sandbox) {
  sandbox.control.post('/staff', async (request, response) => {
    const member = { ...staffSchema.validateSync(request.body), password: STAFF_PASSWORD };
    const cookie = await createStaffSession(sandbox, member);
    await getStaffMembers(sandbox).set(member.email, member);
    response.json({ ...member, cookie });
  });
}
