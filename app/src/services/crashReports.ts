import { TurboModuleRegistry } from 'react-native';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

// Addresses of pictures and pages, then anything as long as a token.
const PRIVATE_TEXT = /\b(data|blob|file|content|ph|https?):\S+|\/media\/\S+|[\w-]{32,}/g;

function withoutPrivateText(thrown: unknown): Error {
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error(String(thrown));
  const cleanMessage = message.replace(PRIVATE_TEXT, '[removed]');
  return Object.assign(new Error(cleanMessage), { name, stack: stack?.replace(message, () => cleanMessage) });
}

function connect(): ((error: Error) => void) | undefined {
  // Firebase throws at import without its native module, and Metro makes that fatal even inside a try.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) return undefined;
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as Crashlytics;
  // This installs Crashlytics' handler for uncaught errors, which then gets them cleaned too.
  const crashlytics = getCrashlytics();
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaught(withoutPrivateText(error), isFatal));
  return (error) => recordError(crashlytics, error);
}

/** Reports are a courtesy to the developers, so a failure to make one never reaches the member. */
function quietly<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

const record = quietly(connect);

export const reportError = (error: unknown): void => quietly(() => record?.(withoutPrivateText(error)));
