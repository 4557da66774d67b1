import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {DataSource} from 'typeorm';
import type {Config} from './config.ts';
import {withStartupLock} from './database/startupLock.ts';
import {StartupError} from './startupError.ts';

/** pg-boss creates its tables during `app.init`, and deadlocks if two instances do so at once. */
export const initializeApp = (app: NestFastifyApplication): Promise<void> =>
  withStartupLock(app.get(DataSource), () => app.init());

/** Starts the server and returns its URL. */
export const listen = async (
  app: NestFastifyApplication,
  {host, port}: Config,
): Promise<string> => {
  try {
    await initializeApp(app);
    await app.listen(port, host);
    return await app.getUrl();
  } catch (error) {
    await app.close();
    const {syscall, code} = error as NodeJS.ErrnoException;
    if (syscall !== 'listen') throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Set another PORT or HOST.`);
  }
};
