import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { getConfiguredApiUrl } from "@/services/apiUrl";
import { createCrashlyticsReporter } from "@/services/crashReporter";
import { reloadApp } from "@/services/restartApp";
import { secureTokenStorage } from "@/services/tokenStorage";

const { App } = createApp({
  apiUrl: getConfiguredApiUrl(),
  crashReporter: createCrashlyticsReporter(),
  restartApp: reloadApp,
  tokenStorage: secureTokenStorage,
});

registerRootComponent(App);
