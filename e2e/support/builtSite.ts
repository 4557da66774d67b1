import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, preview} from 'vite';
import {ROOT} from './devServer.ts';

/** Makes the production build that a Vite config describes, and serves it with `headers`. */
export const serveBuiltSite = async (configPath: string, headers = {}) => {
  const outDir = await mkdtemp(join(tmpdir(), 'patli-site-'));
  const config = {
    configFile: join(ROOT, configPath),
    logLevel: 'warn',
    build: {outDir, emptyOutDir: true},
  } as const;
  await build(config);
  // Silent, since Vite's proxy logs a stack trace whenever a page closes with a socket open.
  const site = await preview({
    ...config,
    logLevel: 'silent',
    preview: {host: '127.0.0.1', port: 0, headers},
  });
  return {
    url: site.resolvedUrls.local[0],
    close: async () => {
      await site.close();
      await rm(outDir, {recursive: true});
    },
  };
};
