import { renderHook } from "@testing-library/react-native";
import { setFontScale } from "@dev/testing/setFontScale";
import { useFontScale } from "./useFontScale";

function renderWithSystemScale(fontScale) {
  setFontScale(fontScale);
  return renderHook(useFontScale).result.current;
}

it("limits the scale to that of Text", () => {
  expect(renderWithSystemScale(3.1).fontScale).toBe(2);
});

it.each([
  [1.5, false],
  [1.6, true],
])("at a scale of %d, isLargeText is %s", (fontScale, expected) => {
  expect(renderWithSystemScale(fontScale).isLargeText).toBe(expected);
});
