import {hash, randomBytes} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DAY_MS, HOUR_MS} from '@patli/domain';
import type {PushTokenBody, Role, Session} from '@patli/domain/api';
import type {FindOptionsWhere} from 'typeorm';
import {AccountEvents} from '../accounts/accountEvents.service.ts';
import {toUser} from '../accounts/toUser.ts';
import type {UserEntity} from '../accounts/user.entity.ts';
import {Clock} from '../clock.ts';
import {createBatchLoader} from '../database/batchLoader.ts';
import {
  Database,
  type Queryable,
  statement,
  type Transaction,
} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {PushTokenEntity} from './pushToken.entity.ts';
import {SessionEntity} from './session.entity.ts';

/** How long a session lasts unused. An operator's sits in a shared browser, so it is short. */
const IDLE_LIFE_MS: Record<Role, number> = {customer: 60 * DAY_MS, operator: 12 * HOUR_MS};
const RENEW_EVERY_MS = HOUR_MS;

type SessionRecord = {caller: Caller; expiresAt: string};

// One row for each token hash, in order. The subquery keeps one plan for batches of every size.
const FIND_SESSIONS = statement<{session: SessionRecord | null}>(`
  SELECT (
    SELECT json_build_object('expiresAt', s.expires_at, 'caller', json_build_object('id', u.id,
      'sessionId', s.id, 'role', u.role, 'isMember', u.member_since IS NOT NULL, 'email', u.email))
    FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.token_hash = requested.token_hash
  ) AS session
  FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY requested (token_hash, position)
  ORDER BY position`);

const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

@Injectable()
export class SessionsService {
  private readonly sessionLoader = createBatchLoader((tokens: readonly string[]) =>
    this.database.query(FIND_SESSIONS, [tokens.map(hashToken)]),
  );

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: AccountEvents,
  ) {}

  async start({manager}: Queryable, user: UserEntity): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    const now = this.clock.now();
    await manager.insert(SessionEntity, {
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: new Date(now),
      expiresAt: new Date(now + IDLE_LIFE_MS[user.role]),
    });
    return {token, user: toUser(user)};
  }

  /** Whose live session this token is. Using a session extends it. */
  async findCaller(token: string): Promise<Caller | null> {
    const {session} = await this.sessionLoader.load(token);
    if (!session) return null;
    const {caller} = session;
    const now = this.clock.now();
    const currentExpiry = Date.parse(session.expiresAt);
    if (currentExpiry <= now) return null;
    const renewedExpiry = now + IDLE_LIFE_MS[caller.role];
    if (renewedExpiry - currentExpiry >= RENEW_EVERY_MS) {
      const expiresAt = new Date(renewedExpiry);
      await this.database.manager.update(SessionEntity, caller.sessionId, {expiresAt});
    }
    return caller;
  }

  /** A session has one push token, and a token belongs to the session that sent it last. */
  attachPushToken(caller: Caller, pushToken: PushTokenBody): Promise<void> {
    const {id: userId, sessionId} = caller;
    return this.database.transaction(async ({manager}) => {
      await manager.delete(PushTokenEntity, {sessionId});
      await manager.upsert(PushTokenEntity, {...pushToken, userId, sessionId}, ['token']);
    });
  }

  /** Ends sessions together with their push tokens and sockets. */
  async end(tx: Transaction, which: FindOptionsWhere<SessionEntity>): Promise<void> {
    const result = await tx.manager
      .createQueryBuilder()
      .delete()
      .from(SessionEntity)
      .where(which)
      .returning('id')
      .execute();
    const ids = result.raw.map(({id}: {id: string}) => id);
    this.events.sessionsEnded(tx, ids);
  }
}
