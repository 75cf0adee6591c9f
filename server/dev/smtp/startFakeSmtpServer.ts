import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, startHttpServer } from "../startHttpServer.ts";
import { createInboxApp } from "./inboxApp.ts";
import { parseEmail, type ReceivedEmail } from "./receivedEmail.ts";

const MAX_STORED_MESSAGE_COUNT = 1000;

export type FakeSmtpOptions = {
  /** Both ports default to free ones. */
  port?: number;
  inboxPort?: number;
  /** The interface of the inbox page. SMTP always listens on loopback. */
  host?: string;
  /** The host in `inboxUrl`. */
  publicHost?: string;
  onMessage?: (message: ReceivedEmail) => void;
};

export type FakeSmtpServer = {
  smtpUrl: string;
  inboxUrl: string;
  /** Oldest first. */
  getMessages(): ReceivedEmail[];
  close(): Promise<void>;
};

/** Accepts every e-mail, relays none, and shows them on an inbox page. */
export async function startFakeSmtpServer(options: FakeSmtpOptions = {}): Promise<FakeSmtpServer> {
  const { port = 0, inboxPort = 0, host = LOOPBACK_HOST, publicHost = host, onMessage } = options;
  const messages: ReceivedEmail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(", ");
      parseEmail(stream, to).then((message) => {
        messages.push(message);
        if (messages.length > MAX_STORED_MESSAGE_COUNT) messages.shift();
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  // A client's dropped connection is emitted here and would otherwise end the process.
  smtpServer.on("error", () => {});
  const smtpListener = smtpServer.listen(port, LOOPBACK_HOST);
  await once(smtpListener, "listening");

  const inbox = await startHttpServer(inboxPort, host);
  inbox.server.on("request", createInboxApp(messages));

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpListener.address() as AddressInfo).port}`,
    inboxUrl: `http://${publicHost}:${inbox.port}`,
    getMessages: () => [...messages],
    async close() {
      await Promise.all([inbox.close(), new Promise<void>((resolve) => smtpServer.close(resolve))]);
    },
  };
}
