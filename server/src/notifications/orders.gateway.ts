import {Logger, type OnModuleDestroy} from '@nestjs/common';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type {OrderStatusEvent} from '@patli/domain/api';
import {auditTime, buffer, exhaustMap, filter, interval, Subject, Subscription} from 'rxjs';
import type {Server, Socket} from 'socket.io';
import {AccountEvents} from '../accounts/accountEvents.service.ts';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {SessionsService} from '../sessions/sessions.service.ts';
import {toIso} from '../toIso.ts';

type Events = {'order:status': (event: OrderStatusEvent) => void; 'queue:changed': () => void};
type OrderChange = OrderStatusEvent & {userId: string};
type InstanceEvents = {'orders:changed': (changes: OrderChange[]) => void};
type CallerSocket = Socket<object, Events, InstanceEvents, Caller>;

const OPERATORS_ROOM = 'operators';
const QUEUE_SIGNAL_MS = 250;
/** A message to the other instances is a database write, so changes this close share one. */
const RELAY_BATCH_MS = 20;
const SESSION_CHECK_MS = 5000;

const DEAD_SESSIONS = statement<{id: string}>(`
  SELECT id FROM unnest($1::uuid[]) connected (id)
  WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = connected.id AND expires_at > $2)`);

/** A socket is in the rooms named by its user's id and its session's id. */
@WebSocketGateway()
export class OrdersGateway implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy {
  @WebSocketServer()
  private readonly server!: Server<object, Events, InstanceEvents, Caller>;
  private readonly logger = new Logger(OrdersGateway.name);
  private readonly queueChanges = new Subject<void>();
  private readonly orderChanges = new Subject<OrderChange>();
  private readonly timers = new Subscription();

  constructor(
    private readonly sessions: SessionsService,
    private readonly database: Database,
    private readonly clock: Clock,
    events: AccountEvents,
  ) {
    events.onSessionsEnded(ids => this.server.in(ids).disconnectSockets(true));
  }

  afterInit(): void {
    this.server.use((socket, next) => {
      this.admit(socket).then(
        isAdmitted => next(isAdmitted ? undefined : new Error('no_session')),
        () => next(new Error('unavailable')),
      );
    });
    this.server.on('orders:changed', changes => this.emitToLocalOwners(changes));
    this.orderChanges
      .pipe(
        buffer(this.orderChanges.pipe(auditTime(RELAY_BATCH_MS))),
        filter(changes => changes.length > 0),
      )
      .subscribe(changes => this.server.serverSideEmit('orders:changed', changes));
    this.timers.add(
      this.queueChanges
        .pipe(auditTime(QUEUE_SIGNAL_MS))
        .subscribe(() => this.server.to(OPERATORS_ROOM).emit('queue:changed')),
    );
    this.timers.add(
      interval(SESSION_CHECK_MS)
        .pipe(exhaustMap(() => this.dropExpired()))
        .subscribe(),
    );
  }

  async handleConnection(socket: CallerSocket): Promise<void> {
    const {id, sessionId, role} = socket.data;
    await socket.join(role === 'operator' ? [id, sessionId, OPERATORS_ROOM] : [id, sessionId]);
  }

  onModuleDestroy(): void {
    // Completion relays the last batch.
    this.orderChanges.complete();
    this.timers.unsubscribe();
  }

  /** Also sent, with the status unchanged, when tracking is added or a refund completes. */
  tell({id, status, userId}: OrderStatusEvent & {userId: string | null}): void {
    if (userId) {
      const change = {id, status, userId};
      this.emitToLocalOwners([change]);
      this.orderChanges.next(change);
    }
    this.tellOperators();
  }

  /** Changes that come close together make one signal. */
  tellOperators(): void {
    this.queueChanges.next();
  }

  private emitToLocalOwners(changes: OrderChange[]): void {
    for (const {id, status, userId} of changes) {
      this.server.local.to(userId).emit('order:status', {id, status});
    }
  }

  private async admit(socket: CallerSocket): Promise<boolean> {
    const {token} = socket.handshake.auth;
    const caller = typeof token === 'string' ? await this.sessions.findCaller(token) : null;
    if (caller) socket.data = caller;
    return caller !== null;
  }

  private async dropExpired(): Promise<void> {
    const ids = [...this.server.sockets.sockets.values()].map(socket => socket.data.sessionId);
    if (ids.length === 0) return;
    try {
      const dead = await this.database.query(DEAD_SESSIONS, [ids, toIso(this.clock.now())]);
      for (const {id} of dead) this.server.local.in(id).disconnectSockets(true);
    } catch (error) {
      this.logger.warn("Sockets' sessions could not be checked", error);
    }
  }
}
