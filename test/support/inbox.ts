import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

import { HTTP_INBOX_PORT, LOOPBACK_HOST } from '@/dev/emulator-config';
import { type InboxMessage, inboxMessageSchema } from '@/dev/inboxes/message';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Returns the messages that the local inboxes hold for `contact`, newest first. */
export async function listMessages(contact: string): Promise<InboxMessage[]> {
  const query = `to=${encodeURIComponent(contact)}`;
  const response = await fetch(`http://${LOOPBACK_HOST}:${HTTP_INBOX_PORT}/messages?${query}`);
  return z.array(inboxMessageSchema).parse(await response.json());
}

/** Returns the newest code for `contact`, once the inboxes hold `messageCount` messages for it. */
export async function waitForCode(contact: string, messageCount = 1): Promise<string> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const messages = await listMessages(contact);
    if (messages[0] && messages.length >= messageCount) return messages[0].code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Message ${messageCount} for ${contact} did not arrive within ${TIMEOUT_MS} ms`);
}
