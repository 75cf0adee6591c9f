import type { CrashReporter } from "./crashReporter";
import type { PaymentView } from "./paymentView";
import type { RestartApp } from "./restartApp";
import type { TokenStorage } from "./tokenStorage";

/** Everything that an entry point hands to the app. Screens read it with `useServices`. */
export type AppServices = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporter;
  PaymentView: PaymentView;
  restartApp: RestartApp;
  tokenStorage: TokenStorage;
};
