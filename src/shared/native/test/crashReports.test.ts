import {recordError} from '@react-native-firebase/crashlytics';
import {startCrashReports} from '../crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE = 'GET /products?q=sertralina failed\n    at Colima 214';
const handleUncaught = jest.fn();
ErrorUtils.setGlobalHandler(handleUncaught);
const reportCrash = startCrashReports();

const everythingIn = error => JSON.stringify(error, Object.getOwnPropertyNames(error));

test('a report keeps the kind of error and its frames, and nothing that it quoted', () => {
  reportCrash(Object.assign(new TypeError(PRIVATE), {url: PRIVATE}));
  const [, report] = recordError.mock.lastCall;
  expect(report.message).toContain('TypeError');
  expect(report.stack.split('\n')[1]).toContain('crashReports.test.ts');
  expect(everythingIn(report)).not.toMatch(/sertralina|Colima/);
});

test.each([new Error(PRIVATE), PRIVATE])(
  'an uncaught error is withheld in the same way (%#)',
  thrown => {
    ErrorUtils.reportFatalError(thrown);
    const [report, isFatal] = handleUncaught.mock.lastCall;
    expect(isFatal).toBe(true);
    expect(everythingIn(report)).not.toMatch(/sertralina|Colima/);
  },
);
