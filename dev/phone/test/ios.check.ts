import {spawnSync} from 'node:child_process';
import {existsSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import xcode from '@bacons/xcode/json';
import {describe, expect, test} from 'vitest';
import {filesUnder, read, readXml, temporaryFolder} from './tools.ts';

const source = read('ios/Patli.xcodeproj/project.pbxproj');
const {objects, rootObject} = xcode.parse(source);
const info = read('ios/Patli/Info.plist');

const pathsIn = (id, folder) => {
  const {path = '', children, sourceTree} = objects[id];
  if (sourceTree !== '<group>' || path === 'Pods') return [];
  return children?.flatMap(child => pathsIn(child, join(folder, path))) ?? [join(folder, path)];
};

test('every object and file that the Xcode project names exists', () => {
  expect(source.match(/\b[0-9A-F]{24}\b/g).filter(id => !objects[id])).toEqual([]);
  const scripts = source.match(/(?<=SRCROOT\/)scripts\/[\w.-]+/g).map(path => join('ios', path));
  const paths = [...pathsIn(objects[rootObject].mainGroup, 'ios'), ...scripts];
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('every source, font and manifest is built into the app', () => {
  const built = Object.values(objects)
    .flatMap(phase => phase.files ?? [])
    .map(id => objects[objects[id].fileRef].name);
  const fonts = filesUnder('assets/fonts', /\.ttf$/);
  const others = filesUnder('ios/Patli', /\.(swift|strings|xcprivacy|xcassets)$/);
  for (const file of [...fonts, ...others]) expect(built).toContain(basename(file));
  for (const font of fonts) expect(info).toContain(basename(font));
});

test.each(filesUnder('ios/Patli', /\.(plist|xcprivacy|entitlements)$/))('%s parses', file => {
  expect(readXml(file).documentElement.tagName).toBe('plist');
});

test.each(filesUnder('ios/Patli', /set.Contents\.json$/))('the pictures of %s exist', file => {
  const {images = []} = JSON.parse(read(file));
  expect(images.filter(({filename}) => !existsSync(join(dirname(file), filename)))).toEqual([]);
});

test.each(['es', 'en'])('every permission has its text in %s', language => {
  const permissionsIn = text => text.match(/NS\w+UsageDescription/g).sort();
  expect(permissionsIn(read(`ios/Patli/${language}.lproj/InfoPlist.strings`))).toEqual(
    permissionsIn(info),
  );
});

test('every setting that Info.plist reads has a default', () => {
  for (const name of info.match(/PATLI_\w+/g))
    expect(read('ios/Settings.xcconfig')).toContain(`${name} =`);
});

test('only a debug build embeds the entry in dev/phone', () => {
  const entryFiles = Object.values(objects)
    .filter(({buildSettings}) => buildSettings?.ENTRY_FILE)
    .map(({name, buildSettings}) => [name, buildSettings.ENTRY_FILE]);
  expect(entryFiles).toEqual([['Debug', 'dev/phone/index.tsx']]);
});

describe('plain HTTP', () => {
  /** Runs the build phase with a `plutil` stub that prints its arguments. */
  const runBuildPhase = CONFIGURATION => {
    const stubDirectory = temporaryFolder();
    writeFileSync(join(stubDirectory, 'plutil'), '#!/bin/sh\necho "$@"', {mode: 0o755});
    const env = {
      PATH: stubDirectory,
      CONFIGURATION,
      TARGET_BUILD_DIR: 'build',
      INFOPLIST_PATH: 'Info.plist',
    };
    return spawnSync('/bin/sh', ['ios/scripts/allow-local-http.sh'], {env, encoding: 'utf8'});
  };

  test('Info.plist has no App Transport Security exception', () => {
    expect(info).toMatch(
      /<key>NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<\/dict>/,
    );
  });

  test('a release build adds no exception', () => {
    expect(runBuildPhase('Release')).toMatchObject({status: 0, stdout: ''});
  });

  test('a debug build adds the exception for local addresses', () => {
    expect(runBuildPhase('Debug').stdout).toContain(
      'NSAllowsLocalNetworking -bool YES build/Info.plist',
    );
  });
});

describe('the check before a release build', () => {
  const GOOGLE = {
    PATLI_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
    PATLI_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
    PATLI_GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
  };

  const check = changes => {
    const SRCROOT = temporaryFolder();
    writeFileSync(join(SRCROOT, 'GoogleService-Info.plist'), '');
    const settings = {SRCROOT, PATLI_API_HOST: 'api.example.com', PATLI_MAPS_API_KEY: 'key'};
    const env = {PATH: process.env.PATH, ...settings, ...changes};
    return spawnSync('sh', ['ios/scripts/check-release-settings.sh'], {env, encoding: 'utf8'});
  };

  test.each([{}, GOOGLE, {PATLI_API_HOST: 'api.example.com:8443'}])('accepts %j', changes => {
    expect(check(changes)).toMatchObject({status: 0, stderr: ''});
  });

  test.each([
    [{PATLI_API_HOST: ''}, 'Set PATLI_API_HOST'],
    [{PATLI_API_HOST: 'http://api.example.com'}, 'Set PATLI_API_HOST'],
    // An xcconfig reads the rest of a pasted address as a comment.
    [{PATLI_API_HOST: 'https:'}, 'with no https://'],
    [{PATLI_MAPS_API_KEY: ''}, 'Set PATLI_MAPS_API_KEY'],
    [{SRCROOT: 'ios/scripts'}, 'GoogleService-Info.plist'],
    [{...GOOGLE, PATLI_GOOGLE_WEB_CLIENT_ID: ''}, 'or neither'],
    [{...GOOGLE, PATLI_GOOGLE_IOS_URL_SCHEME: 'mx.patli.app'}, GOOGLE.PATLI_GOOGLE_IOS_URL_SCHEME],
  ])('refuses %j', (changes, advice) => {
    expect(check(changes)).toMatchObject({status: 1, stderr: expect.stringContaining(advice)});
  });
});
