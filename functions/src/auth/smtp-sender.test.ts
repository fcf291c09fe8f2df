import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { createSmtpSender } from './smtp-sender';

let server: SMTPServer;

afterEach(() => new Promise<void>((resolve) => server.close(resolve)));

async function sendCode(serverOptions: SMTPServerOptions, timeoutMs?: number) {
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    ...serverOptions,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `smtp://oriole:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const sendEmail = createSmtpSender({ url, from: 'no-reply@oriole.test', timeoutMs });
  return sendEmail({ to: 'mei@oriole.test', code: '012345', language: 'en' });
}

it('logs in with the credentials of the URL', async () => {
  const onAuth = jest.fn((_auth, _session, callback) => callback(null, { user: 'oriole' }));

  await sendCode({ onAuth });

  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'oriole', password: 'p@ss' });
});

it('rejects when the server refuses the recipient', async () => {
  const sending = sendCode({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  await expect(sending).rejects.toThrow('No such mailbox');
});

it('rejects when the server does not greet within timeoutMs', async () => {
  await expect(sendCode({ onConnect: () => {} }, 100)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
