import { randomUUID } from 'node:crypto';

import type { MessageDetail } from '@/api/generated/endpoints';
import type { TestUser } from '@/e2e/support/testApi';

export function sendMessage(sender: TestUser, threadRef: string, body: string): Promise<MessageDetail> {
  return sender.client.post(`/threads/${threadRef}/messages`, { id: randomUUID(), body });
}
