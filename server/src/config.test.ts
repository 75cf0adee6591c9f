import { describe, expect, it } from "vitest";
import { loadConfig } from "./config.ts";

const environment = {
  DATABASE_URL: "mysql://sahna@db.example.kz/sahna",
  PUBLIC_URL: "https://sahna.example.kz/",
  JWT_SECRET: "x".repeat(32),
  SMTP_URL: "smtps://mail.example.kz",
  MAIL_FROM: "Sahna <tickets@example.kz>",
  FREEDOM_PAY_URL: "https://pay.example.kz",
  FREEDOM_PAY_MERCHANT_ID: "12345",
  FREEDOM_PAY_SECRET_KEY: "secret",
};

describe("loadConfig", () => {
  it("has safe defaults for the optional settings", () => {
    expect(loadConfig(environment)).toMatchObject({
      FREEDOM_PAY_TESTING_MODE: false,
      TRUSTED_PROXIES: [],
      SIGN_IN_CODES_PER_IP_HOUR: 300,
    });
  });

  it("drops a trailing slash from PUBLIC_URL", () => {
    expect(loadConfig(environment).PUBLIC_URL).toBe("https://sahna.example.kz");
  });

  it.each(Object.keys(environment))("names %s when everything is missing", (name) => {
    expect(() => loadConfig({})).toThrow(`${name}: is missing`);
  });

  it.each([
    ["JWT_SECRET", "x".repeat(31)],
    ["PUBLIC_URL", "http://sahna.example.kz"],
    ["PUBLIC_URL", "sahna"],
    ["APPLE_TEAM_ID", "ABCDE12345.kz.sahna.app"],
    ["ANDROID_CERT_FINGERPRINTS", Array(20).fill("AB").join(":")],
    ["FREEDOM_PAY_URL", "http://127.0.0.1.example.kz"],
  ])("refuses %s=%s", (name, value) => {
    expect(() => loadConfig({ ...environment, [name]: value })).toThrow(name);
  });

  it("allows plain HTTP on loopback", () => {
    expect(loadConfig({ ...environment, PUBLIC_URL: "http://127.0.0.1:4000" }).PUBLIC_URL).toBe(
      "http://127.0.0.1:4000",
    );
  });
});
