import {fork} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';

/** Runs hangingServer.ts with its clock fixed at `now`, until `kill` or the end of the test. */
export const forkHangingServer = async (databaseUrl, now) => {
  const child = fork(new URL('hangingServer.ts', import.meta.url), [databaseUrl, String(now)], {
    execArgv: ['--import', new URL('../../../dev/register.js', import.meta.url).href],
  });
  const exited = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exited;
  };
  onTestFinished(kill);
  const [url] = await once(child, 'message');
  return {child, url, kill};
};
