import { expect, it } from "vitest";
import { renderEmail } from "./renderEmail.ts";

function renderBlocks(blocks) {
  return renderEmail({
    locale: "en",
    to: "aida@example.kz",
    subject: "Tickets",
    heading: "Abai",
    blocks,
  });
}

it("writes every block in the plain text", () => {
  const { text } = renderBlocks([
    { type: "paragraph", text: "Tom & Jerry" },
    { type: "code", code: "123456" },
    { type: "details", rows: [{ label: "Total", value: "8 000 ₸" }] },
    { type: "button", label: "Open", url: "https://sahna.example/playbill/abai" },
    { type: "ticket", qrCid: "qr-1", seatLine: "Row 6, seat 12", shortCode: "K7M4-92QD" },
    { type: "note", text: "Keep this e-mail." },
  ]);

  expect(text.split("\n\n")).toEqual([
    "Abai",
    "Tom & Jerry",
    "123456",
    "Total: 8 000 ₸",
    "Open: https://sahna.example/playbill/abai",
    "Row 6, seat 12\nK7M4-92QD",
    "Keep this e-mail.",
    "Sahna, the touring theatre festival",
  ]);
});

const markup = '"><script>';

it.each([
  { type: "paragraph", text: markup },
  { type: "note", text: markup },
  { type: "code", code: markup },
  { type: "details", rows: [{ label: markup, value: markup }] },
  { type: "button", label: markup, url: markup },
  { type: "ticket", qrCid: markup, seatLine: markup, shortCode: markup },
])("escapes markup in a $type block", (block) => {
  const { html } = renderBlocks([block]);

  expect(html).toContain("&quot;&gt;&lt;script&gt;");
  expect(html).not.toContain("<script>");
});

it("keeps a paragraph's line breaks in the HTML", () => {
  expect(renderBlocks([{ type: "paragraph", text: "One\nTwo" }]).html).toContain("One<br>Two");
});

it("references a ticket's QR image by cid", () => {
  const ticket = { type: "ticket", qrCid: "qr-1", seatLine: "Row 6", shortCode: "K7M4-92QD" };

  expect(renderBlocks([ticket]).html).toContain('src="cid:qr-1"');
});

it("keeps a seat's number on the line of its label", () => {
  const ticket = { type: "ticket", qrCid: "qr-1", seatLine: "Row 6, seat 12", shortCode: "K7M4" };

  expect(renderBlocks([ticket]).html).toContain('inline-block">seat 12</span>');
});
