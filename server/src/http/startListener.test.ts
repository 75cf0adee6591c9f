import express from "express";
import { expect, it, onTestFinished } from "vitest";
import { startListener } from "./startListener.ts";

it("gives a handler Express's request and response methods and the app's settings", async () => {
  const app = express()
    .set("trust proxy", "loopback")
    .get("/", (request, response) => {
      response.status(201).json({ ip: request.ip });
    });
  const { port, close } = await startListener(app, { port: 0, host: "127.0.0.1" });
  onTestFinished(close);

  const response = await fetch(`http://127.0.0.1:${port}`, {
    headers: { "x-forwarded-for": "192.0.2.1" },
  });

  expect([response.status, await response.json()]).toEqual([201, { ip: "192.0.2.1" }]);
});
