import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

import type { InboxMessage } from './message';

import { normalizeContact } from '@/domain/contact';

const smsRequestSchema = z.object({
  to: z.string(),
  code: z.string(),
  expiresInMinutes: z.number(),
  requestId: z.string(),
});

/**
 * `POST /sms` is the SMS gateway. `GET /messages?to=<contact>` lists `messages` for one contact,
 * or for all without `to`.
 */
export function createHttpInbox(
  messages: InboxMessage[],
  onMessage: (message: InboxMessage) => void,
): Server {
  async function routeRequest(request: IncomingMessage): Promise<[status: number, body: unknown]> {
    const url = new URL(request.url ?? '/', 'http://inbox');
    const route = `${request.method} ${url.pathname}`;
    if (route === 'POST /sms') {
      const { to, code } = smsRequestSchema.parse(await json(request));
      onMessage({ channel: 'sms', to, code, subject: null, text: null });
      return [202, {}];
    }
    if (route === 'GET /messages') {
      // A query string decodes the unescaped + of a phone number as a space.
      const to = url.searchParams.get('to')?.replace(/^ (?=\d+$)/, '+');
      if (to === undefined) return [200, messages];
      const contact = normalizeContact(to);
      return [200, messages.filter((message) => message.to === contact)];
    }
    return [404, { error: `Unknown route ${route}` }];
  }

  return createServer(async (request, response) => {
    const [status, body] = await routeRequest(request).catch(
      (error: unknown) => [400, { error: String(error) }] as const,
    );
    response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
    response.end(JSON.stringify(body));
  });
}
