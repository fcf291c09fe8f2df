import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface MockRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** `no-reply` leaves the request open, so that the client times out. */
export type MockReply = { status: number; body?: unknown } | 'no-reply';

/** Registers the hooks that start an HTTP server on loopback for each test. */
export function setUpMockServer() {
  let replies: MockReply[] = [];
  const mock = {
    origin: '',
    requests: [] as MockRequest[],
    /** Sets the replies to the next requests, in order. */
    queueReplies(...nextReplies: MockReply[]) {
      replies = nextReplies;
    },
  };

  const server = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    mock.requests.push({ method, url, headers, body: await text(request) });
    const reply = replies.shift() ?? { status: 501, body: 'No reply is queued' };
    if (reply === 'no-reply') return;
    response.writeHead(reply.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(reply.body ?? {}));
  });

  beforeEach(async () => {
    replies = [];
    mock.requests = [];
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterEach(async () => {
    server.closeAllConnections();
    await once(server.close(), 'close');
  });
  return mock;
}
