import {Logger} from '@nestjs/common';

const GRACE_MS = 25_000;

/** Lets requests, jobs and mail under way finish; the process then ends by itself. */
export const closeOnSignals = (close: () => Promise<void>): void => {
  let closing = false;
  const shutDown = async (): Promise<void> => {
    // Under npm, Ctrl-C arrives twice: from the terminal and from npm.
    if (closing) return;
    closing = true;
    setTimeout(() => {
      new Logger('Patli').error('Work was still under way when the time to shut down ran out');
      process.exit(1);
    }, GRACE_MS).unref();
    await close();
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
};
