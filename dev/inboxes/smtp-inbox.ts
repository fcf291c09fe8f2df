import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from './message';

const CODE_PATTERN = /\d{6}/;
const CLOSE_TIMEOUT_MS = 100;

export function createSmtpInbox(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = CODE_PATTERN.exec(text)?.[0] ?? '';
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ channel: 'email', to: address, code, subject, text });
        }
        callback();
      }, callback);
    },
  });
}
