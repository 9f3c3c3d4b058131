/**
 * Requests the code for `contact`, and enters the result of `readCode(contact)`.
 * `basePath` is `/auth` for a sign-in, or `/contacts` for a further contact of a session.
 */
export async function verifyContact(client, basePath, contact, readCode) {
  await client.post(`${basePath}/code`, { contact });
  return client.post(`${basePath}/verify`, { contact, verificationCode: await readCode(contact) });
}
