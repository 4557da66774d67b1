import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {DeviceServices} from './deviceServices';

const WITHHELD = 'message withheld';

/** A message can quote a search, an address or a token, so only the kind and the frames leave the phone. */
const redact = (thrown: unknown): Error => {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}: ${WITHHELD}`);
  const report = new Error(`${thrown.name}: ${WITHHELD}`);
  const trace = thrown.stack?.replace(`: ${thrown.message}`, '') ?? '';
  const frames = trace.split('\n').filter(line => /^\s+at /.test(line));
  report.stack = [report.message, ...frames].join('\n');
  return report;
};

export const startCrashReports = (): DeviceServices['reportCrash'] => {
  // This call installs Crashlytics' handler for uncaught errors, which is then wrapped.
  const crashlytics = getCrashlytics();
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) => handleUncaught(redact(thrown), isFatal));
  return error => recordError(crashlytics, redact(error));
};
