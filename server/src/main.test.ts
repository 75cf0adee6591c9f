import { spawnSync } from "node:child_process";
import { describe, expect, it, onTestFinished } from "vitest";
import { callApi } from "../bench/support/apiClient.ts";
import { startCluster } from "../bench/support/cluster.ts";
import { createPremiere } from "../bench/support/sale.ts";
import { findFreePort } from "../bench/support/serverProcess.ts";
import { waitUntil } from "../bench/support/waitUntil.ts";
import { createViewer } from "../test/factories.ts";

async function startTestCluster() {
  const cluster = await startCluster("src/main.ts");
  onTestFinished(cluster.close);
  return cluster;
}

describe("the production entry", () => {
  it("exits naming each missing setting", () => {
    const { status, stderr } = spawnSync(process.execPath, ["--import", "tsx", "src/main.ts"], {
      env: {},
      encoding: "utf8",
    });
    expect(status).toBe(1);
    expect(stderr).toMatch(
      /^Invalid configuration:\n {2}DATABASE_URL: is missing\n.*JWT_SECRET: is missing/s,
    );
  });

  it("serves metrics on their own port only", async () => {
    const cluster = await startTestCluster();
    const metricsPort = await findFreePort();
    const { url } = await cluster.startInstance({
      environment: { METRICS_PORT: String(metricsPort) },
    });
    expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain(
      "sahna_unfinished_refunds 0",
    );
    expect((await fetch(`${url}/metrics`)).status).toBe(404);
  });

  it("finishes a request in progress before it exits on SIGTERM", async () => {
    const cluster = await startTestCluster();
    const instance = await cluster.startInstance();
    const [viewer, performance] = [await createViewer(cluster), await createPremiere(cluster, 1)];
    const connection = await cluster.db.$client.getConnection();
    await connection.beginTransaction();
    await connection.query("select * from profiles for update");
    const hold = callApi({
      url: `${instance.url}/holds`,
      token: viewer.token,
      body: { performanceId: performance.id, seatIds: ["s1"] },
    });
    await waitUntil("the hold waits for the lock", async () => {
      const [rows] = await connection.query(
        "select id from information_schema.processlist where db = database() and info like '%from `profiles`%' and id <> connection_id()",
      );
      return (rows as unknown[]).length > 0;
    });

    const exitCode = instance.stop("SIGTERM");
    await waitUntil("the port is closed", () =>
      fetch(`${instance.url}/health`).then(
        () => false,
        () => true,
      ),
    );
    await connection.rollback();
    connection.release();

    expect(await hold).toMatchObject({ seatIds: ["s1"] });
    expect(await exitCode).toBe(0);
  });
});
