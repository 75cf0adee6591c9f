import { createFakeCrashReporter } from "../fakes/fakeCrashReporter";
import FakePaymentView from "../fakes/FakePaymentView";
import { fakeTokenStorage } from "../fakes/fakeTokenStorage";

/** The return type is inferred, so tests see what each fake records. */
export function createTestServices(apiUrl: string) {
  return {
    apiUrl,
    crashReporter: createFakeCrashReporter(),
    PaymentView: FakePaymentView,
    restartApp: jest.fn(async () => {}),
    tokenStorage: fakeTokenStorage,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
