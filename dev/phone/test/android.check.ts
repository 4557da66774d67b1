import {existsSync} from 'node:fs';
import {basename, dirname, parse} from 'node:path';
import {expect, test} from 'vitest';
import {filesUnder, read, readXml} from './tools.ts';

const MAIN = 'android/app/src/main';

const resourcesIn = file => {
  const [kind] = basename(dirname(file)).split('-');
  if (kind !== 'values') return [`@${kind}/${parse(file).name}`];
  return [...readXml(file).getElementsByTagName('*')].map(
    node => `@${node.tagName}/${node.getAttribute('name')}`,
  );
};

const resources = filesUnder(`${MAIN}/res`, /\.(xml|png)$/).flatMap(resourcesIn);

test.each(filesUnder(MAIN, /\.xml$/))('%s parses, and the resources it names exist', file => {
  const named = String(readXml(file)).match(/@\w+\/\w+/g) ?? [];
  expect(named.filter(name => !resources.includes(name))).toEqual([]);
});

test('a debug build starts from the entry in dev/phone', () => {
  const application = read(`${MAIN}/java/mx/patli/app/MainApplication.kt`);
  const [, entry] = application.match(/jsMainModulePath = "(dev\/phone.+)"/);
  expect(existsSync(`${entry}.tsx`)).toBe(true);
});

test("Firebase's Gradle plugins are the versions that its library is tested with", () => {
  const {android} = JSON.parse(
    read('node_modules/@react-native-firebase/app/package.json'),
  ).sdkVersions;
  const build = read('android/build.gradle');
  expect(build).toContain(`google-services:${android.gmsGoogleServicesGradle}`);
  expect(build).toContain(`crashlytics-gradle:${android.firebaseCrashlyticsGradle}`);
});
