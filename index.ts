import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { getConfiguredApiUrl } from "@/services/apiUrl";
import { createCrashlyticsReporter } from "@/services/crashReporter";
import PaymentWebView from "@/services/PaymentWebView";
import { reloadApp } from "@/services/restartApp";
import { secureTokenStorage } from "@/services/tokenStorage";

const { App } = createApp({
  apiUrl: getConfiguredApiUrl(),
  crashReporter: createCrashlyticsReporter(),
  PaymentView: PaymentWebView,
  restartApp: reloadApp,
  tokenStorage: secureTokenStorage,
});

registerRootComponent(App);
