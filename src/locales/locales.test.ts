import en from "./en";
import kk from "./kk";
import ru from "./ru";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const translations = Object.entries({ kk, ru, en });

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages).map(([key]) => key);
}

function listBaseKeys(keys) {
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

function listPlaceholders(messages) {
  const placeholders = flattenMessages(messages).flatMap(([key, text]) =>
    [...text.matchAll(/{{(?!count}})(\w+)/g)].map(
      ([, name]) => `${key.replace(PLURAL_SUFFIX, "")}:${name}`,
    ),
  );
  return [...new Set(placeholders)].sort();
}

describe.each(Object.entries({ kk, ru }))("%s", (_language, messages) => {
  it("has the same keys as en", () => {
    expect(listBaseKeys(listKeys(messages))).toEqual(listBaseKeys(listKeys(en)));
  });

  it("has the same placeholders as en", () => {
    expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
  });
});

it.each(translations)("%s has every plural form of each plural key", (language, messages) => {
  const pluralKeys = translations
    .flatMap(([, other]) => listKeys(other))
    .filter((key) => PLURAL_SUFFIX.test(key));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = listBaseKeys(pluralKeys).flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );
  const actualKeys = listKeys(messages);

  expect(expectedKeys.filter((key) => !actualKeys.includes(key))).toEqual([]);
});
