import { exec } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import { request as apiRequest } from "@playwright/test";
import sirv from "sirv";
import { getRunPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";

export type BuildTarget = "app" | "admin";

const BUILD_PATH_PREFIX = "/__build/";

async function runBuild(target: BuildTarget): Promise<void> {
  const outputDirectory = getRunPath(target);
  const builds = {
    app: {
      command: `npx expo export --platform web --output-dir "${outputDirectory}" dev`,
      cwd: ROOT_DIRECTORY,
    },
    admin: {
      command: `npm run build --workspace admin -- --outDir "${outputDirectory}"`,
      cwd: SERVER_DIRECTORY,
    },
  };
  const { command, cwd } = builds[target];
  await promisify(exec)(command, { cwd, env: { ...process.env, EXPO_OFFLINE: "1" } });
}

/**
 * Serves the app's browser preview, and builds the app or the admin when the first worker asks for
 * it, so that a run builds each at most once and only if a selected test needs it.
 */
export async function startBuildServer(): Promise<{ url: string; close(): void }> {
  const buildsByTarget = new Map<BuildTarget, Promise<void>>();
  const servePreview = sirv(getRunPath("app"), { single: true, dev: true });

  const server = createServer((request, response) => {
    if (!request.url?.startsWith(BUILD_PATH_PREFIX)) return servePreview(request, response);
    const target = request.url.endsWith("admin") ? "admin" : "app";
    const build = buildsByTarget.get(target) ?? runBuild(target);
    buildsByTarget.set(target, build);
    build.then(
      () => response.end(),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}

/** Called in a worker. Resolves with the build server's URL. */
export async function waitForBuild(target: BuildTarget): Promise<string> {
  const url = String(process.env.E2E_BUILD_SERVER_URL);
  // Unlike fetch, Playwright's client can wait longer than five minutes.
  const client = await apiRequest.newContext({ timeout: 0 });
  const response = await client.post(url + BUILD_PATH_PREFIX + target);
  const output = await response.text();
  await client.dispose();
  if (!response.ok()) throw new Error(`Build failed: target=${target}\n${output}`);
  return url;
}
