import { once } from "node:events";
import { inspect } from "node:util";
import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";
import { startFakeSmtpServer } from "../../dev/smtp/startFakeSmtpServer.ts";
import { createSmtpMailer } from "./smtpMailer.ts";

const message = {
  to: "aida@example.kz",
  subject: "Кіру коды",
  text: "Сәлем",
  html: "<p>Сәлем</p>",
};

function createTestMailer(smtpUrl) {
  const mailer = createSmtpMailer({ smtpUrl, from: "Sahna <tickets@sahna.example>" });
  onTestFinished(mailer.close);
  return mailer;
}

it("delivers Kazakh text and attachments", async () => {
  const smtpServer = await startFakeSmtpServer();
  onTestFinished(smtpServer.close);
  const file = {
    filename: "data.json",
    contentType: "application/json",
    content: Buffer.from("{}"),
  };

  await createTestMailer(smtpServer.smtpUrl).sendEmail({ ...message, attachments: [file] });

  expect(smtpServer.getMessages()).toMatchObject([{ ...message, attachments: [file] }]);
});

it("reports a rejected recipient by SMTP code, without the address", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => smtpServer.close());
  const mailer = createTestMailer(`smtp://127.0.0.1:${listener.address().port}`);

  const error = await mailer.sendEmail(message).catch((failure) => failure);

  expect(error).toMatchObject({ name: "MailerError", responseCode: 550 });
  expect(inspect(error)).not.toContain(message.to);
});
