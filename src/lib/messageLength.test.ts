import { getMessageLength } from "./messageLength";

it("counts an emoji as one character", () => {
  expect(getMessageLength("🎭".repeat(500))).toBe(500);
});

it("ignores surrounding whitespace", () => {
  expect(getMessageLength(" \n Қыз Жібек \n")).toBe(9);
});
