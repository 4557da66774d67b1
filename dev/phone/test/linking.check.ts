import {existsSync, readdirSync} from 'node:fs';
import {expect, test} from 'vitest';
import {filesUnder, reactNative, read, temporaryFolder} from './tools.ts';

const IOS_ONLY = '@invertase/react-native-apple-authentication';

const manifestOf = folder => JSON.parse(read(`${folder}/package.json`));

const nativeLibraries = Object.keys(manifestOf('.').dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

test('autolinking finds the two projects and every native library', async () => {
  const {project, dependencies} = JSON.parse(await reactNative('config'));
  expect(project.android).toMatchObject({
    applicationId: 'mx.patli.app',
    mainActivity: '.MainActivity',
  });
  expect(project.ios.xcodeProject.name).toMatch(/^Patli\./);
  expect(Object.keys(dependencies).sort()).toEqual(nativeLibraries.toSorted());

  for (const {name, platforms} of Object.values(dependencies)) {
    expect(existsSync(platforms.ios.podspecPath), name).toBe(true);
    expect(Boolean(platforms.android), name).toBe(name !== IOS_ONLY);
  }
  expect(dependencies['@react-native-firebase/crashlytics'].platforms.ios.scriptPhases).toEqual([]);
});

test.each(['ios', 'android'])('codegen writes the native interfaces for %s', async platform => {
  const output = temporaryFolder();
  await reactNative('codegen', `--platform=${platform}`, `--outputPath=${output}`);
  const headers = filesUnder(output, /\.h$/).join('\n');
  for (const library of ['rnscreens', 'rnsvg', 'rnreanimated', 'RNCWebViewSpec']) {
    expect(headers).toContain(library);
  }
});
