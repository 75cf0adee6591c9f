import { isNotNull, isNull } from "drizzle-orm";
import express, { type Express } from "express";
import { collectDefaultMetrics, Gauge, register } from "prom-client";
import type { Database } from "../db/client.ts";
import { jobs } from "../db/schema/jobs.ts";
import { refunds } from "../db/schema/orders.ts";

function registerGauge(name: string, help: string, getValue: () => PromiseLike<number>): void {
  new Gauge({
    name,
    help,
    async collect() {
      // The other metrics matter most while the database is down.
      this.set(await getValue().then(undefined, () => NaN));
    },
  });
}

/** Serves Prometheus metrics. It listens on its own port, which is not public. */
export function createMetricsApp(db: Database): Express {
  collectDefaultMetrics();
  registerGauge("sahna_unfinished_jobs", "Jobs that are waiting or running", () =>
    db.$count(jobs, isNotNull(jobs.runAt)),
  );
  registerGauge("sahna_unfinished_refunds", "Refunds that the provider has not confirmed", () =>
    db.$count(refunds, isNull(refunds.completedAt)),
  );

  return express().get("/metrics", async (_request, response) => {
    response.type(register.contentType).send(await register.metrics());
  });
}
