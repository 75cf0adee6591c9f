import { describe, expect, it } from "vitest";
import { parseTicketKeys } from "./parseTicketKeys.ts";

const QR_PAYLOAD = "0123456789ABCDEF0123456789ABCDEF";

describe("parseTicketKeys", () => {
  it.each([
    ["as shown", "K7M4-92QD"],
    ["in lower case", "k7m4-92qd"],
    ["without the dash", "K7M492QD"],
    ["with spaces", " K7M4 \u00A092 QD\n"],
    ["with an en dash", "K7M4–92QD"],
    ["with Cyrillic homoglyphs", "к7м4-92qd"],
    ["under the Russian layout", "Л7Ь4-92ЙВ"],
    ["under the Kazakh layout", "л.ьңөұәйв"],
  ])("reads a short code %s", (_, input) => {
    expect(parseTicketKeys(input)).toContainEqual({ column: "code", value: "K7M4-92QD" });
  });

  it.each([
    ["in lower case", QR_PAYLOAD.toLowerCase()],
    ["under the Russian layout", "0123456789ФИСВУА".repeat(2)],
    ["under the Kazakh layout", 'қ"әіңғ,.үұФИСВУА'.repeat(2)],
  ])("reads a QR payload %s", (_, input) => {
    expect(parseTicketKeys(input)).toEqual([{ column: "qrPayload", value: QR_PAYLOAD }]);
  });

  it("returns both readings of an ambiguous code", () => {
    expect(parseTicketKeys("К234-5678").map((key) => key.value)).toEqual([
      "K234-5678",
      "R234-5678",
    ]);
  });

  it.each(["", "K7M4", "https://example.kz/K7M4-92QD", "<b>K7M4-92QD</b>", "🎭"])(
    "returns no key for %j",
    (input) => expect(parseTicketKeys(input)).toEqual([]),
  );
});
