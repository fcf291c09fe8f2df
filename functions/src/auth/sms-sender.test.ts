import { createSmsSender } from './sms-sender';

import { setUpMockServer } from '@/test/support/mock-server';

const gateway = setUpMockServer();

function sendCode(timeoutMs?: number) {
  const sendSms = createSmsSender({ url: `${gateway.origin}/send`, token: 'secret', timeoutMs });
  return sendSms({ to: '+8613800138000', code: '012345', language: 'zh-Hans' });
}

it('posts the code with the bearer token', async () => {
  gateway.queueReplies({ status: 202 });

  await sendCode();

  expect(gateway.requests).toMatchObject([
    { method: 'POST', url: '/send', headers: { authorization: 'Bearer secret' } },
  ]);
  expect(JSON.parse(gateway.requests[0].body)).toEqual({
    to: '+8613800138000',
    code: '012345',
    expiresInMinutes: 10,
    requestId: expect.any(String),
  });
});

it.each([401, 503])('rejects a %i reply without a retry', async (status) => {
  gateway.queueReplies({ status });

  await expect(sendCode()).rejects.toThrow(`The SMS gateway replied ${status}`);
  expect(gateway.requests).toHaveLength(1);
});

it('rejects when the gateway does not reply within timeoutMs', async () => {
  gateway.queueReplies('no-reply');

  await expect(sendCode(100)).rejects.toMatchObject({ name: 'TimeoutError' });
});
