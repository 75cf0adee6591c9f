import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const APPLICATION_ID = "kz.sahna.app";
const IMAGE_DIRECTORY = "./src/assets/images";
const ICON_BACKGROUND_COLOR = "#2A0B30";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = apiUrl ? new URL(apiUrl).hostname : undefined;

const googleServicesJson = process.env.GOOGLE_SERVICES_JSON;
const googleServicesPlist = process.env.GOOGLE_SERVICES_PLIST;
const hasFirebaseConfig = Boolean(googleServicesJson && googleServicesPlist);

const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const config: ExpoConfig = {
  name: "Sahna",
  slug: "sahna",
  scheme: "sahna",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  extra: { hasFirebaseConfig },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    googleServicesFile: googleServicesPlist,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    googleServicesFile: googleServicesJson,
    // Stored tickets are private data and must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      // A themed icon uses only the alpha channel.
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: [{ scheme: "https", host: linkHost, pathPrefix: "/playbill/" }],
          },
        ]
      : [],
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    ["expo-localization", { supportedLocales: ["kk", "ru", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: "#F59E0B" }],
    ["expo-calendar", { calendarPermission: false, remindersPermission: false }],
    "expo-background-task",
    ...(hasFirebaseConfig ? firebasePlugins : []),
  ],
};

// expo-notifications always asks for remote push, and Sahna's notifications are all local.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults["aps-environment"];
  return entitlementsConfig;
});
