import {Injectable} from '@nestjs/common';
import type {Transaction} from '../database/database.service.ts';

type SessionsEndedListener = (sessionIds: string[]) => unknown;
type DeletionStep = (tx: Transaction, userId: string) => Promise<void>;

/** Lets other subjects take part in what happens to an account, without accounts knowing them. */
@Injectable()
export class AccountEvents {
  private readonly sessionsEndedListeners: SessionsEndedListener[] = [];
  private readonly deletionSteps: DeletionStep[] = [];

  /** Called after the commit that ended the sessions. */
  onSessionsEnded(listener: SessionsEndedListener): void {
    this.sessionsEndedListeners.push(listener);
  }

  /** Called with the user's row locked, just before it is deleted. Throw to refuse. */
  onDeleting(step: DeletionStep): void {
    this.deletionSteps.push(step);
  }

  sessionsEnded(tx: Transaction, sessionIds: string[]): void {
    if (sessionIds.length === 0) return;
    for (const listener of this.sessionsEndedListeners) tx.afterCommit(() => listener(sessionIds));
  }

  async deleting(tx: Transaction, userId: string): Promise<void> {
    for (const step of this.deletionSteps) await step(tx, userId);
  }
}
