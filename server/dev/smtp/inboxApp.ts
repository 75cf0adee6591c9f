import express, { type Express } from "express";
import { renderInboxPage } from "./inboxTemplate.ts";
import type { ReceivedEmail } from "./receivedEmail.ts";

export function createInboxApp(messages: readonly ReceivedEmail[]): Express {
  const app = express();
  const findMessage = (id: unknown): ReceivedEmail | undefined =>
    messages.find((message) => message.id === id);

  app.get("/", (request, response) => {
    const selectedMessage = findMessage(request.query.id) ?? messages.at(-1);
    const listedMessages = messages.toReversed().map((message) => ({
      ...message,
      time: message.receivedAt.toLocaleTimeString("en-GB"),
      isSelected: message === selectedMessage,
    }));
    response.send(renderInboxPage({ messages: listedMessages, selectedMessage }));
  });

  app.get("/messages", (request, response) => {
    const { to } = request.query;
    const items = messages
      .filter((message) => to === undefined || message.to === to)
      .map((message) => ({
        ...message,
        attachments: message.attachments.map(({ filename, contentType }, index) => ({
          filename,
          contentType,
          path: `/messages/${message.id}/attachments/${index}`,
        })),
      }));
    response.json({ items });
  });

  app.get("/messages/:id/text", (request, response) => {
    const message = findMessage(request.params.id);
    if (message) response.type("text").send(message.text);
    else response.sendStatus(404);
  });

  app.get("/messages/:id/attachments/:index", (request, response) => {
    const file = findMessage(request.params.id)?.attachments[Number(request.params.index)];
    if (file) response.attachment(file.filename).type(file.contentType).send(file.content);
    else response.sendStatus(404);
  });

  return app;
}
