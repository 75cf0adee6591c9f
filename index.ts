import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { syncInBackground } from "@/app/syncInBackground";
import { getConfiguredApiUrl } from "@/services/apiUrl";
import { systemCalendar } from "@/services/calendar";
import { createCrashlyticsReporter } from "@/services/crashReporter";
import { createSystemDisplay } from "@/services/display";
import PaymentWebView from "@/services/PaymentWebView";
import {
  createExpoNotificationSystem,
  defineBackgroundTask,
} from "@/services/push/expoNotificationSystem";
import { createInboxPushService } from "@/services/push/inboxPushService";
import { reloadApp } from "@/services/restartApp";
import { systemSharing } from "@/services/sharing";
import { secureTokenStorage } from "@/services/tokenStorage";

const pushService = createInboxPushService(createExpoNotificationSystem());

const app = createApp({
  apiUrl: getConfiguredApiUrl(),
  calendar: systemCalendar,
  crashReporter: createCrashlyticsReporter(),
  display: createSystemDisplay(),
  PaymentView: PaymentWebView,
  pushService,
  restartApp: reloadApp,
  sharing: systemSharing,
  tokenStorage: secureTokenStorage,
});

defineBackgroundTask(() => syncInBackground(app, pushService));
registerRootComponent(app.App);
