import { randomUUID } from 'node:crypto';

import pWaitFor from 'p-wait-for';

import { SandboxError } from '../errors.js';

const VERIFICATION_CODE_PATTERN = /(?<![\d.,-])\b\d{6}\b/;
const VERIFICATION_CODE_TIMEOUT_MS = 15_000;
const NATIONAL_PHONE_LENGTH = 11;

const getMessages = (sandbox) => sandbox.store.getCollection('messages');

/** Returns one form for every way of typing an e-mail address or a mobile number. */
function normaliseContact(contact) {
  if (/[a-z]/i.test(contact)) return contact.trim().toLowerCase();
  return contact.replace(/\D/g, '').slice(-NATIONAL_PHONE_LENGTH);
}

/** Stores a message whose `channel` is `sms`, `email` or `push`. */
export async function addMessage(sandbox, { channel, recipient, subject, text, data }) {
  const message = {
    id: randomUUID(),
    channel,
    recipient,
    subject,
    text,
    data,
    verificationCode: channel === 'push' ? undefined : text.match(VERIFICATION_CODE_PATTERN)?.[0],
    isRead: false,
    receivedAt: new Date().toISOString(),
  };
  await getMessages(sandbox).set(message.id, message);
  sandbox.events.emit('message', message);
}

/** Returns the messages to `contact`, or all messages without it, newest first. */
export function listMessages(sandbox, contact) {
  const messages = getMessages(sandbox).list().reverse();
  if (!contact) return messages;
  const normalisedContact = normaliseContact(contact);
  return messages.filter((message) => normaliseContact(message.recipient) === normalisedContact);
}

export async function clearMessages(sandbox) {
  const messages = getMessages(sandbox);
  await Promise.all(messages.list().map(({ id }) => messages.delete(id)));
}

/** Waits until the newest code sent to `contact` is unread, marks it read and returns it. */
export async function readVerificationCode(sandbox, contact) {
  const findNewest = () => listMessages(sandbox, contact).find((item) => item.verificationCode);
  await pWaitFor(() => findNewest()?.isRead === false, {
    timeout: {
      milliseconds: VERIFICATION_CODE_TIMEOUT_MS,
      message: new SandboxError(404, 'not_found', `no unread verification code for ${contact}`),
    },
  });
  const message = findNewest();
  await getMessages(sandbox).set(message.id, { ...message, isRead: true });
  return message.verificationCode;
}
