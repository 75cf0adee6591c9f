import { z } from "zod";

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const secureUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((value) => {
    const url = new URL(value);
    return url.protocol === "https:" || LOOPBACK_HOST_PATTERN.test(url.hostname);
  }, "must be HTTPS unless the host is loopback")
  .transform((value) => value.replace(/\/+$/, ""));

const portSchema = z.coerce.number().int().min(0).max(65535);
const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform((value) => value.split(",").map((item) => item.trim()))
  .default([]);
const appleTeamIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z\d]{10}$/, "must be 10 letters or digits");
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, "must be 32 hexadecimal pairs separated by colons");

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^mysql$/ }) });

const environmentSchema = databaseEnvironmentSchema.extend({
  PORT: portSchema.default(4000),
  PUBLIC_URL: secureUrlSchema,
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes("@"),
  FREEDOM_PAY_URL: secureUrlSchema,
  FREEDOM_PAY_MERCHANT_ID: z.string(),
  FREEDOM_PAY_SECRET_KEY: z.string(),
  FREEDOM_PAY_TESTING_MODE: z.stringbool().default(false),
  FREEDOM_PAY_KAZAKH_LANGUAGE_CODE: z.string().default("kz"),
  FREEDOM_PAY_RECEIPT_TAX_TYPE: z.string().regex(/^\d+$/).optional(),
  DATABASE_POOL_SIZE: countSchema.default(20),
  MAX_CONCURRENT_REQUESTS: countSchema.default(512),
  READ_CACHE_MS: z.coerce.number().int().min(0).max(900).default(500),
  SIGN_IN_CODES_PER_IP_HOUR: countSchema.default(300),
  TRUSTED_PROXIES: listSchema,
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  APP_BUNDLE_ID: z.string().default("kz.sahna.app"),
  APPLE_TEAM_ID: appleTeamIdSchema.optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  GOOGLE_PLAY_URL: z.url({ protocol: /^https$/ }).optional(),
  ORGANISER_NAME: z.string().default("Sahna"),
  ORGANISER_BIN: z.string().optional(),
  ORGANISER_ADDRESS: z.string().optional(),
  ORGANISER_EMAIL: z.email().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {
  override name = "ConfigError";
}

/** Throws a `ConfigError` that names each missing or invalid variable. An empty one is unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? "is missing" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new ConfigError(["Invalid configuration:", ...lines].join("\n"));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}
