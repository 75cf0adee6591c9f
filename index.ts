import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { getConfiguredApiUrl } from "@/services/apiUrl";
import { systemCalendar } from "@/services/calendar";
import { createCrashlyticsReporter } from "@/services/crashReporter";
import { createSystemDisplay } from "@/services/display";
import PaymentWebView from "@/services/PaymentWebView";
import { reloadApp } from "@/services/restartApp";
import { systemSharing } from "@/services/sharing";
import { secureTokenStorage } from "@/services/tokenStorage";

const { App } = createApp({
  apiUrl: getConfiguredApiUrl(),
  calendar: systemCalendar,
  crashReporter: createCrashlyticsReporter(),
  display: createSystemDisplay(),
  PaymentView: PaymentWebView,
  restartApp: reloadApp,
  sharing: systemSharing,
  tokenStorage: secureTokenStorage,
});

registerRootComponent(App);
