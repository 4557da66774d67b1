import {type INestApplicationContext, Logger} from '@nestjs/common';
import {IoAdapter} from '@nestjs/platform-socket.io';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Pool, type PoolClient} from 'pg';
import type {Server, ServerOptions} from 'socket.io';
import type {Config} from '../config.ts';
import {limitHandshakes} from '../limits/handshakeLimit.ts';

// Clients send nothing but their token.
const MAX_MESSAGE_BYTES = 4096;

const logger = new Logger('Sockets');
const warn = (error: Error): void => logger.warn('Other instances could not be reached', error);

/** One connection listens for good and the others publish, so requests never wait for either. */
const openRelayPool = (connectionString: string): Pool => {
  const pool = new Pool({
    connectionString,
    max: 3,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  });
  // The library replaces a listening connection that dies, but never hands it back.
  const inUse = new Set<PoolClient>();
  return pool
    .on('error', warn)
    .on('acquire', client => inUse.add(client))
    .on('release', (_error, client) => inUse.delete(client))
    .on('connect', client => {
      client.on('error', warn).on('end', () => inUse.has(client) && client.release(true));
    });
};

/** Socket.IO, with every event relayed through PostgreSQL to the other instances. */
export class SocketAdapter extends IoAdapter {
  private readonly pool: Pool;

  constructor(
    app: INestApplicationContext,
    private readonly config: Config,
  ) {
    super(app);
    this.pool = openRelayPool(config.databaseUrl);
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    const server = super.createIOServer(port, {
      ...options,
      adapter: createAdapter(this.pool, {errorHandler: warn}),
      cors: {origin: this.config.corsOrigins},
      maxHttpBufferSize: MAX_MESSAGE_BYTES,
      serveClient: false,
    });
    return limitHandshakes(server, this.config);
  }

  override async dispose(): Promise<void> {
    if (!this.pool.ending) await this.pool.end();
  }
}
