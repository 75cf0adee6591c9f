import { createFakeCrashReporter } from "../fakes/fakeCrashReporter";
import { fakeTokenStorage } from "../fakes/fakeTokenStorage";

/** The return type is inferred, so tests see what each fake records. */
export function createTestServices(apiUrl: string) {
  return {
    apiUrl,
    crashReporter: createFakeCrashReporter(),
    restartApp: jest.fn(async () => {}),
    tokenStorage: fakeTokenStorage,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
