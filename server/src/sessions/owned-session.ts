import { NotFoundException } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Session } from './session.entity.js';

export const SESSION_NOT_FOUND_MESSAGE = 'This session is no longer available';

/** Locks the session until the transaction of `manager` ends. Another user's session answers as a missing one. */
export async function lockOwnedSession(manager: EntityManager, userId: string, id: string): Promise<Session> {
  const session = await manager.findOne(Session, {
    where: { id, userId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!session) throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
  return session;
}
