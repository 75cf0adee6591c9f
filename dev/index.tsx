import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/createApp";
import { navigationRef } from "@/app/navigation";
import PaymentWebView from "@/services/PaymentWebView";
import { systemCalendar } from "@/services/calendar";
import { createSystemDisplay } from "@/services/display";
import { reloadApp } from "@/services/restartApp";
import { systemSharing } from "@/services/sharing";
import { secureTokenStorage } from "@/services/tokenStorage";
import { createFakeCalendar } from "./fakes/fakeCalendar";
import { createFakeCrashReporter } from "./fakes/fakeCrashReporter";
import { createFakeDisplay } from "./fakes/fakeDisplay";
import { createFakeSharing, fetchAssetAsBase64 } from "./fakes/fakeSharing";
import { createFakePushService } from "./fakes/fakePushService";
import { fakeTokenStorage } from "./fakes/fakeTokenStorage";
import PaymentIframe from "./fakes/PaymentIframe";
import { getDevApiUrl } from "./getDevApiUrl";

const isBrowser = Platform.OS === "web";

const services = {
  apiUrl: getDevApiUrl(),
  calendar: isBrowser ? createFakeCalendar() : systemCalendar,
  crashReporter: createFakeCrashReporter(),
  display: isBrowser ? createFakeDisplay() : createSystemDisplay(),
  PaymentView: isBrowser ? PaymentIframe : PaymentWebView,
  pushService: createFakePushService(),
  restartApp: reloadApp,
  sharing: isBrowser ? createFakeSharing(fetchAssetAsBase64) : systemSharing,
  tokenStorage: isBrowser ? fakeTokenStorage : secureTokenStorage,
};

declare global {
  interface Window {
    /** Set by a browser test before the bundle loads. */
    SAHNA_API_URL?: string;
    sahnaFakes: typeof services;
    sahnaNavigation: typeof navigationRef;
  }
}

if (isBrowser) {
  window.sahnaFakes = services;
  window.sahnaNavigation = navigationRef;
  // A multiline input grows with its text on a phone; a textarea has a fixed row count.
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>textarea { field-sizing: content }</style>",
  );
}

registerRootComponent(createApp(services).App);
