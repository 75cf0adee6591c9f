import { expect, it } from "vitest";
import { createTestApp } from "../../../test/createTestApp.ts";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";

async function getJson(path: string, environment = {}) {
  const app = await createTestApp(environment);
  return (
    await app
      .request()
      .get(path)
      .expect("Content-Type", /application\/json/)
      .expect(200)
  ).body;
}

it("gives only festival links to the iOS app", async () => {
  expect(await getJson(APPLE_PATH, { APPLE_TEAM_ID: "ABCDE12345" })).toEqual({
    applinks: {
      details: [{ appIDs: ["ABCDE12345.kz.sahna.app"], components: [{ "/": "/playbill/*" }] }],
    },
  });
});

it("lists every Android certificate fingerprint in upper case", async () => {
  const fingerprints = ["ab", "0c"].map((pair) => Array(32).fill(pair).join(":"));

  expect(
    await getJson(ANDROID_PATH, { ANDROID_CERT_FINGERPRINTS: fingerprints.join(", ") }),
  ).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "kz.sahna.app",
        sha256_cert_fingerprints: fingerprints.map((fingerprint) => fingerprint.toUpperCase()),
      },
    },
  ]);
});

it.each([
  [APPLE_PATH, { applinks: { details: [] } }],
  [ANDROID_PATH, []],
])("names no app in %s when none is configured", async (path, expectedBody) => {
  expect(await getJson(path)).toEqual(expectedBody);
});
