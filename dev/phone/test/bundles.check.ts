import {statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {describe, expect, test} from 'vitest';
import {reactNative, read, run, temporaryFolder} from './tools.ts';

const MAX_BYTECODE_MB = 7;
const NOT_FOR_RELEASE =
  /^(dev|server|backoffice|e2e|bench)\/|node_modules\/(zod|react-dom|react-native-web)\//;
const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const bundle = async (platform, entry) => {
  const file = join(temporaryFolder(), 'app.js');
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const {sources} = JSON.parse(read(`${file}.map`));
  return {file, sources: sources.map(source => relative('.', source).replaceAll('\\', '/'))};
};

describe.each(['ios', 'android'])('%s', platform => {
  test('the release bundle holds only the app, and Hermes compiles it', async ({skip}) => {
    const {file, sources} = await bundle(platform, 'index.js');
    expect(sources).toContain('App.tsx');
    expect(sources.filter(source => NOT_FOR_RELEASE.test(source))).toEqual([]);

    skip(!HERMESC, 'Hermes publishes no compiler for this processor');
    const compiler = `node_modules/hermes-compiler/hermesc/${HERMESC}`;
    await run(compiler, '-emit-binary', '-O', '-w', '-output-source-map', `-out=${file}.hbc`, file);
    const megabytes = statSync(`${file}.hbc`).size / 1e6;
    process.stdout.write(
      `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of bytecode\n`,
    );
    expect(megabytes).toBeLessThanOrEqual(MAX_BYTECODE_MB);
  });

  test('the debug entry bundles, with no Firebase or Google sign-in', async () => {
    const {sources} = await bundle(platform, 'dev/phone/index.tsx');
    expect(sources).toContain('dev/devices/pollingPush.ts');
    expect(sources.filter(source => /firebase|google-signin/.test(source))).toEqual([]);
  });
});
