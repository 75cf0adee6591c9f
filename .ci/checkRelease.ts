// Checks what a store build would contain, without a native SDK.
// Usage: tsx .ci/checkRelease.ts <output directory>
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";

const LINK_HOST = "sahna.example";
const MAX_BUNDLE_BYTES = 5_000_000;
const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  // Restores scheduled reminders after a reboot.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];
// expo-dev-client adds this key and removes it from a release build.
const EXPECTED_IOS_USAGE_KEYS = ["NSLocalNetworkUsageDescription"];

type Manifest = AndroidConfig.Manifest.AndroidManifest;

type IntrospectedConfig = {
  android: { intentFilters: { data: { host: string; pathPrefix: string }[] }[] };
  _internal: {
    modResults: {
      android: { manifest: Manifest };
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
    };
  };
};

function runExpo(...args: string[]): string {
  return execFileSync("npx", ["expo", ...args], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: `https://${LINK_HOST}` },
    stdio: ["ignore", "pipe", "inherit"],
  });
}

/** Gradle merges these into the app's manifest, which introspection does not show. */
function readLibraryManifests(): Promise<Manifest[]> {
  const { packages } = JSON.parse(readFileSync("package-lock.json", "utf8"));
  const manifestPaths = Object.keys(packages)
    .map((packagePath) => path.join(packagePath, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function listMergedPermissions(manifests: Manifest[]): string[] {
  const permissions = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(permissions.map(({ $ }) => $["android:name"]));
  for (const { $ } of permissions) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].sort();
}

async function checkNativeConfig(): Promise<void> {
  const config: IntrospectedConfig = JSON.parse(
    runExpo("config", "--type", "introspect", "--json"),
  );
  const { android, ios } = config._internal.modResults;

  const manifests = [android.manifest, ...(await readLibraryManifests())];
  assert.deepEqual(listMergedPermissions(manifests), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(
    config.android.intentFilters.flatMap((filter) => filter.data),
    [{ scheme: "https", host: LINK_HOST, pathPrefix: "/playbill/" }],
  );

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.entitlements, {
    "com.apple.developer.associated-domains": [`applinks:${LINK_HOST}`],
  });
  console.log("Permissions, entitlements and link domains are as expected.");
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"));
  assert(bundleName, `No Hermes bundle: bundleDirectory=${bundleDirectory}`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const projectSources = sources.filter((source) => !source.includes("node_modules/"));
  assert(
    projectSources.some((source) => source.endsWith("src/app/createApp.tsx")),
    `The source map lacks the app: platform=${platform}`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)dev\//.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  assert(
    size < MAX_BUNDLE_BYTES,
    `Bundle too large: platform=${platform}, size=${size}, limit=${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, nothing from dev/.`);
}

async function checkRelease(outputDirectory: string | undefined): Promise<void> {
  assert(outputDirectory, "Missing argument: output directory");
  await checkNativeConfig();
  runExpo(
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--source-maps",
    "--clear",
    "--output-dir",
    outputDirectory,
  );
  checkBundle(outputDirectory, "android");
  checkBundle(outputDirectory, "ios");
}

void checkRelease(process.argv[2]);
