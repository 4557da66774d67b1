import {transformAsync} from '@babel/core';
import {createHash, randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);
const {version} = require('react-native-worklets/package.json') as {version: string};

const ANIMATION_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom)\//;
const MAY_HOLD_WORKLETS = /worklet|react-native-reanimated|react-native-gesture-handler/i;

const compile = async (code: string, filename: string): Promise<string> => {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
    plugins: [[require.resolve('react-native-worklets/plugin'), {omitNativeOnlyData: true}]],
  });
  return result?.code ?? code;
};

/** Runs the Babel pass that Reanimated needs. It is most of a build's time, so results are kept. */
export const workletsPlugin = (cacheDir: string): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.[jt]sx?$/, exclude: /\/dev\/build\//}, code: MAY_HOLD_WORKLETS},
    async handler(code, id) {
      if (id.includes('node_modules') && !ANIMATION_LIBRARIES.test(id)) return null;
      const key = createHash('sha1').update(version).update(id).update(code).digest('hex');
      const cached = await readFile(join(cacheDir, key), 'utf8').catch(() => null);
      if (cached !== null) return {code: cached, map: null};

      const compiled = await compile(code, id);
      const draft = join(cacheDir, randomUUID());
      await mkdir(cacheDir, {recursive: true});
      await writeFile(draft, compiled);
      await rename(draft, join(cacheDir, key));
      return {code: compiled, map: null};
    },
  },
});
