import { createFakeCalendar } from "../fakes/fakeCalendar";
import { createFakeCrashReporter } from "../fakes/fakeCrashReporter";
import { createFakeDisplay } from "../fakes/fakeDisplay";
import { createFakeSharing } from "../fakes/fakeSharing";
import FakePaymentView from "../fakes/FakePaymentView";
import { createFakePushService } from "../fakes/fakePushService";
import { fakeTokenStorage } from "../fakes/fakeTokenStorage";

/** The return type is inferred, so tests see what each fake records. */
export function createTestServices(apiUrl: string) {
  return {
    apiUrl,
    calendar: createFakeCalendar(),
    crashReporter: createFakeCrashReporter(),
    display: createFakeDisplay(),
    PaymentView: FakePaymentView,
    pushService: createFakePushService(),
    restartApp: jest.fn(async () => {}),
    sharing: createFakeSharing(),
    tokenStorage: fakeTokenStorage,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
