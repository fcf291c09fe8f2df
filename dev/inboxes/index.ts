import { once } from 'node:events';

import { HTTP_INBOX_PORT, LOOPBACK_HOST, SMTP_INBOX_PORT } from '../emulator-config';
import { createHttpInbox } from './http-inbox';
import type { InboxMessage } from './message';
import { createSmtpInbox } from './smtp-inbox';

/** Starts the e-mail and SMS inboxes on loopback. Returns the function that stops them. */
export async function startInboxes(): Promise<() => Promise<void>> {
  const messages: InboxMessage[] = [];

  function receiveMessage(message: InboxMessage): void {
    messages.unshift(message);
    console.log(`Sign-in code for ${message.to}: ${message.code}`);
  }

  const smtpInbox = createSmtpInbox(receiveMessage);
  smtpInbox.on('error', (error) => console.error('SMTP inbox error:', error));
  const servers = [
    smtpInbox.listen(SMTP_INBOX_PORT, LOOPBACK_HOST),
    createHttpInbox(messages, receiveMessage).listen(HTTP_INBOX_PORT, LOOPBACK_HOST),
  ];
  await Promise.all(servers.map((server) => once(server, 'listening')));

  return async () => {
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
  };
}
