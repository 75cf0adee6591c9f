import type { CalendarService } from "./calendar";
import type { CrashReporter } from "./crashReporter";
import type { DisplayService } from "./display";
import type { PaymentView } from "./paymentView";
import type { PushService } from "./pushService";
import type { RestartApp } from "./restartApp";
import type { SharingService } from "./sharing";
import type { TokenStorage } from "./tokenStorage";

/** Everything that an entry point hands to the app. Screens read it with `useServices`. */
export type AppServices = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  calendar: CalendarService;
  crashReporter: CrashReporter;
  display: DisplayService;
  PaymentView: PaymentView;
  pushService: PushService;
  restartApp: RestartApp;
  sharing: SharingService;
  tokenStorage: TokenStorage;
};
