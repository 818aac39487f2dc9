import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { buildSettings } from './buildSettings';

/** The kind of error and where it arose. Its message may quote a position, an address or a code. */
function anonymised(error: unknown): Error {
  const { name = 'Error', stack = '' } = Object(error) as Partial<Error>;
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

function startCrashlytics(): (error: unknown) => void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing throws in a build without Firebase
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  // Crashlytics has just taken over uncaught errors, and would send them whole.
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaught(anonymised(error), isFatal));
  return (error) => firebase.recordError(crashlytics, anonymised(error));
}

const record = buildSettings.crashReports ? startCrashlytics() : undefined;

export function reportError(error: unknown): void {
  // A release's log can leave the phone, in a system bug report.
  console.error(__DEV__ ? error : anonymised(error));
  record?.(error);
}
