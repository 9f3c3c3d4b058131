import { once } from 'node:events';
import { callbackify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { addMessage } from './inbox.js';

/** Starts an SMTP server that delivers to the inbox. It takes a free port, so instances never clash. */
export async function startSmtpServer(sandbox, host) {
  async function receiveMail(stream, session) {
    const { subject, text = '' } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      await addMessage(sandbox, { channel: 'email', recipient: address, subject, text });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: callbackify(receiveMail),
  });
  smtpServer.on('error', (error) => {
    // A killed server process resets its pooled connections.
    if (error.code !== 'ECONNRESET') console.error(`Sandbox SMTP error: ${error.message}`);
  });
  const listener = smtpServer.listen(0, host);
  await once(listener, 'listening');

  return {
    url: `smtp://${host}:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
