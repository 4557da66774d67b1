import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {DataSource} from 'typeorm';
import type {Config} from './config.ts';
import {withStartupLock} from './database/startupLock.ts';
import {StartupError} from './startupError.ts';

/** Starts the server and gives its address. */
export const listen = async (
  app: NestFastifyApplication,
  {host, port}: Config,
): Promise<string> => {
  try {
    // The job queue makes its own tables as it starts, and two doing so at once deadlock.
    await withStartupLock(app.get(DataSource), () => app.init());
    await app.listen(port, host);
    return await app.getUrl();
  } catch (error) {
    await app.close();
    const {syscall, code} = error as NodeJS.ErrnoException;
    if (syscall !== 'listen') throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Set another PORT or HOST.`);
  }
};
