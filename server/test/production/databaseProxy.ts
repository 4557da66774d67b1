import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Stands between a server and its database, so that a test can take the database away. */
export const startDatabaseProxy = async databaseUrl => {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isUp = true;

  const proxy = createServer(client => {
    if (!isUp) return client.resetAndDestroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const cut = () => {
    isUp = false;
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${proxy.address().port}`}).href,
    cut,
    restore: () => void (isUp = true),
    close: () => {
      cut();
      proxy.close();
    },
  };
};
