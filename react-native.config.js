const hasFirebaseConfig = Boolean(
  process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST,
);

// The Firebase native modules fail to build without the Google services files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasFirebaseConfig
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
