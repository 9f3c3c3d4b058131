import { object, string } from 'yup';

import { renderCode, renderTable, renderTag } from '../page/components.js';
import { formatTime } from '../page/format.js';
import { html } from '../page/html.js';
import { isVisibleMessage } from '../staff/staffMembers.js';
import { addMessage, clearMessages, listMessages, readVerificationCode } from './inbox.js';

const MAX_LISTED_MESSAGES = 200;
const MAX_RENDERED_MESSAGES = 5;
const CHANNEL_LABELS = { sms: 'SMS', email: 'E-mail', push: 'Push' };

const contactSchema = object({ contact: string().required() });

function renderInbox(sandbox) {
  return renderTable({
    headings: ['Code', 'Message', 'Channel', 'Time'],
    emptyText: 'No messages yet. Ask for a sign-in code in the app and it appears here.',
    rows: listMessages(sandbox)
      .filter(isVisibleMessage)
      .slice(0, MAX_RENDERED_MESSAGES)
      .map((message) => [
        message.verificationCode && renderCode(message.verificationCode),
        html`<strong>${message.recipient}</strong><small>${message.text}</small>`,
        renderTag(CHANNEL_LABELS[message.channel]),
        formatTime(message.receivedAt),
      ]),
  });
}

export default function registerMessages(sandbox) {
  const { control, gateway, pageSections } = sandbox;

  gateway.post('/sms', async (request, response) => {
    const { phone, text } = request.body;
    await addMessage(sandbox, { channel: 'sms', recipient: phone, text });
    response.sendStatus(204);
  });

  gateway.post('/push', async (request, response) => {
    const { deviceToken, title, body, data } = request.body;
    const message = { channel: 'push', recipient: deviceToken, subject: title, text: body, data };
    await addMessage(sandbox, message);
    response.sendStatus(204);
  });

  control.get('/messages', (request, response) => {
    const { contact } = contactSchema.partial().validateSync({ ...request.query });
    response.json({ items: listMessages(sandbox, contact).slice(0, MAX_LISTED_MESSAGES) });
  });

  control.post('/messages/clear', async (_request, response) => {
    await clearMessages(sandbox);
    response.sendStatus(204);
  });

  control.post('/verification-codes/read', async (request, response) => {
    const { contact } = contactSchema.validateSync(request.body);
    response.json({ verificationCode: await readVerificationCode(sandbox, contact) });
  });

  pageSections.push({
    id: 'inbox',
    order: 10,
    title: 'Inbox',
    description: 'The SMS, e-mails and push notifications that the server sends, newest first.',
    renderState: () => renderInbox(sandbox),
  });
}
