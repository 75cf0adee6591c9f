import { fork } from "node:child_process";
import { once } from "node:events";
import { getRunPath, SERVER_DIRECTORY } from "./paths";

export type DatabaseContent = "seeded" | "empty";

/** Sent by server/dev/e2eMain.ts when it is ready. */
export type TestServer = {
  apiUrl: string;
  inboxUrl: string;
  paymentProviderUrl: string;
  controlUrl: string;
  testViewerEmail: string;
};

export async function startServer(
  database: DatabaseContent,
): Promise<{ server: TestServer; stop(): Promise<void> }> {
  const child = fork(
    "dev/e2eMain.ts",
    ["--database", database, "--admin-directory", getRunPath("admin")],
    {
      cwd: SERVER_DIRECTORY,
      execArgv: ["--import", "tsx"],
    },
  );
  const exit = once(child, "exit");
  const server = await new Promise<TestServer>((resolve, reject) => {
    child.once("message", resolve);
    exit.then(
      ([code]) => reject(new Error(`Test server exited at start-up: exitCode=${code}`)),
      reject,
    );
  });
  return {
    server,
    async stop() {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}
