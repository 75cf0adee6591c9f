import { matchesSearch } from "./matchesSearch";

it.each([
  ["Almaty", " ALM "],
  ["Қарағанды", "караганд"],
  ["Kyz Zhibek", "zhibek kyz"],
  ["Almaty", ""],
])("matches %s with the search text '%s'", (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

it("requires every word to match", () => {
  expect(matchesSearch("Kyz Zhibek", "kyz abai")).toBe(false);
});
