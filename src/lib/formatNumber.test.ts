import { formatKzt } from "./formatNumber";

it.each([
  [0, "0 ₸"],
  [950, "950 ₸"],
  [1500, "1 500 ₸"],
  [12500, "12 500 ₸"],
  [1250000, "1 250 000 ₸"],
])("formats %d tenge as %s with no-break spaces", (amountKzt, expectedText) => {
  expect(formatKzt(amountKzt)).toBe(expectedText.replaceAll(" ", "\u00A0"));
});
