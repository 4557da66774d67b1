import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {cp, mkdir, readdir, symlink} from 'node:fs/promises';
import {basename, join, relative} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished} from 'vitest';
import manifest from '../../../package.json';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const WORKSPACES = ['domain', 'server', 'backoffice'];
const SOURCES = [
  'package.json',
  'tsconfig.json',
  'tsconfig.node.json',
  'assets',
  'src',
  ...WORKSPACES,
];

// None of the test run's own settings reach the release.
const BARE_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  npm_config_update_notifier: 'false',
};

export const npm = (cwd, args, env = {}) =>
  promisify(execFile)('npm', args, {cwd, env: {...BARE_ENV, ...env}}).then(
    ({stdout}) => stdout,
    error => Promise.reject(new Error(`${error.message}\n${error.stdout}`)),
  );

const copy = (from, to, path, filter?) =>
  cp(join(from, path), join(to, path), {recursive: true, filter});

const linkWorkspaces = async folder => {
  await mkdir(join(folder, 'node_modules/@patli'), {recursive: true});
  for (const name of WORKSPACES)
    await symlink(join(folder, name), join(folder, 'node_modules/@patli', name));
};

/** Runs `npm run build` on a copy of the sources that has no dev/. */
const build = async folder => {
  const isSource = path => !['node_modules', 'dist'].includes(basename(path));
  for (const path of SOURCES) await copy(ROOT, folder, path, isSource);
  await linkWorkspaces(folder);
  for (const modules of ['.', ...WORKSPACES].map(name => join(name, 'node_modules'))) {
    if (!existsSync(join(ROOT, modules))) continue;
    await mkdir(join(folder, modules), {recursive: true});
    for (const name of await readdir(join(ROOT, modules))) {
      if (name === '@patli' || name.startsWith('.vite')) continue;
      await symlink(join(ROOT, modules, name), join(folder, modules, name));
    }
  }
  await npm(folder, ['run', 'build']);
};

/** The built output beside copies of the server's production dependencies, and nothing else. */
export const buildRelease = async scratch => {
  const [sources, release] = [join(scratch, 'sources'), join(scratch, 'release')];
  await build(sources);
  const built = WORKSPACES.flatMap(name => [`${name}/package.json`, `${name}/dist`]);
  for (const path of ['package.json', ...built]) await copy(sources, release, path);

  const listed = await npm(ROOT, ['ls', '--omit=dev', '--all', '--parseable', '-w', 'server']);
  const packages = listed
    .trim()
    .split('\n')
    .map(path => relative(ROOT, path));
  for (const path of packages.filter(path => /node_modules\/(?!@patli)/.test(path))) {
    await copy(ROOT, release, path, file => !/(node_modules|\.map|\.d\.[cm]?ts)$/.test(file));
  }
  await linkWorkspaces(release);
  return release;
};

/** Runs what `npm run start:server` runs, as a service manager would, until the test ends. */
export const startRelease = async (release, env) => {
  const [command, ...args] = manifest.scripts['start:server'].split(' ');
  const child = spawn(command, args, {cwd: release, env: {...BARE_ENV, PORT: '0', ...env}});
  const closed = once(child, 'close');
  onTestFinished(() => void child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  await expect.poll(() => output, {timeout: 60_000}).toContain('Listening on');
  return {
    url: /Listening on ([^"]+)/.exec(output)[1],
    output: () => output,
    stop: async () => {
      child.kill('SIGTERM');
      return (await closed)[0];
    },
  };
};
