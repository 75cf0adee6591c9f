import Constants from "expo-constants";

export type CrashReporter = { recordError: (error: Error) => void };

/**
 * Crashlytics records native crashes and uncaught JavaScript errors by itself; `recordError` adds
 * the render errors that the error boundary catches. No user id, log or analytics event is sent.
 */
export function createCrashlyticsReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebaseConfig) return { recordError: console.error };

  // Loaded on demand: the native module is not linked in a build without the Google services files.
  const reporterPromise = import("@react-native-firebase/crashlytics").then(
    ({ getCrashlytics, recordError }) => {
      // Also installs the handler of uncaught JavaScript errors.
      const crashlytics = getCrashlytics();
      return (error: Error) => recordError(crashlytics, error);
    },
  );

  return { recordError: (error) => void reporterPromise.then((reportError) => reportError(error)) };
}
