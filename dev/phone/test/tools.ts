import {execFile} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {onTestFinished} from 'vitest';

export const run = async (program, ...args) =>
  (await promisify(execFile)(program, args, {maxBuffer: 2 ** 26})).stdout;

export const reactNative = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);

export const read = path => readFileSync(path, 'utf8');

export const readXml = path =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(read(path), 'text/xml');

export const filesUnder = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

export const temporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'patli-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  return folder;
};
