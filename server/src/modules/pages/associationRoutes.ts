import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";

const appleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ "/": z.string() })) }),
    ),
  }),
});

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

export const associationRoutes = [
  defineRoute({
    operationId: "getAppleAppSiteAssociation",
    summary: "Lets iOS open festival links in the app",
    method: "get",
    path: "/.well-known/apple-app-site-association",
    access: "public",
    response: { status: 200, schema: appleAssociationSchema },
    async handle({ context: { config } }) {
      if (!config.APPLE_TEAM_ID) return { applinks: { details: [] } };
      const appIDs = [`${config.APPLE_TEAM_ID}.${config.APP_BUNDLE_ID}`];
      return { applinks: { details: [{ appIDs, components: [{ "/": "/playbill/*" }] }] } };
    },
  }),
  defineRoute({
    operationId: "getAndroidAssetLinks",
    summary: "Lets Android open festival links in the app",
    method: "get",
    path: "/.well-known/assetlinks.json",
    access: "public",
    response: { status: 200, schema: assetLinksSchema },
    async handle({ context: { config } }) {
      if (config.ANDROID_CERT_FINGERPRINTS.length === 0) return [];
      const target = {
        namespace: "android_app",
        package_name: config.APP_BUNDLE_ID,
        sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
      };
      return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
    },
  }),
];
