import { randomBytes } from "node:crypto";
import mysql, { type RowDataPacket } from "mysql2/promise";
import type { TestProject } from "vitest/node";
import { describeConnectionError } from "../src/db/errors.ts";

declare module "vitest" {
  interface ProvidedContext {
    databaseServerUrl: string;
    databasePrefix: string;
  }
}

/** Names this run's databases and drops them afterwards. The one in `DATABASE_URL` is never touched. */
export default async function setup(project: TestProject) {
  const serverUrl = new URL(process.env.DATABASE_URL || "mysql://root@127.0.0.1:3306");
  serverUrl.pathname = "";
  const databasePrefix = `sahna_test_${randomBytes(4).toString("hex")}`;
  project.provide("databaseServerUrl", serverUrl.href);
  project.provide("databasePrefix", databasePrefix);

  const connection = await mysql.createConnection(serverUrl.href).catch((error) => {
    console.error(describeConnectionError(error) ?? error);
    process.exit(1);
  });

  return async () => {
    const [rows] = await connection.query<RowDataPacket[]>(
      "select schema_name as name from information_schema.schemata where schema_name like ?",
      [`${databasePrefix}%`],
    );
    for (const { name } of rows) await connection.query("drop database ??", [name]);
    await connection.end();
  };
}
