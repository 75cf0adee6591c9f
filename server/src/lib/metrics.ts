import { Counter, Histogram } from "prom-client";

export const requestDurationSeconds = new Histogram({
  name: "sahna_request_duration_seconds",
  help: "Duration of HTTP requests",
  labelNames: ["method", "route", "status"],
  buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
});

export const jobRunCount = new Counter({
  name: "sahna_job_runs_total",
  help: "Job attempts by type and outcome",
  labelNames: ["type", "outcome"],
});
