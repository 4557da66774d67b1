import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Every test starts on this Thursday, at noon in Mexico City. */
export const START_TIME = '2027-01-07T18:00:00.000Z';

export const spawnDevServer = async (databaseUrl: string) => {
  const child = spawn(process.execPath, ['--import', './dev/register.js', 'dev/server/main.ts'], {
    cwd: ROOT,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '5',
      HOST: '127.0.0.1',
      PORT: '0',
      DEV_NOW: START_TIME,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /^Patli API: (.+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.log(line);
    });
    void exited.then(() => reject(new Error('The dev server stopped before it was ready')));
  });
  return {
    url,
    stop: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
};
