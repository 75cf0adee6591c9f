import { expect, it } from "vitest";
import { buildResponseXml, parseResponseXml } from "./xml.ts";

it.each(["007", "-20.00", "  padded ", "", "<b>&amp; \"Қыз\" 'Жібек'"])(
  "preserves the text %j",
  (value) => {
    const message = [{ name: "pg_description", value }];

    expect(parseResponseXml(buildResponseXml(message))).toEqual(message);
  },
);

it.each([
  ["numeric character references", "&#x41E;&#1082;", "Ок"],
  ["CDATA", "<![CDATA[a&b]]>", "a&b"],
])("decodes %s", (_name, content, value) => {
  expect(parseResponseXml(`<response><a>${content}</a></response>`)).toEqual([
    { name: "a", value },
  ]);
});

it.each([
  ["a DOCTYPE", `<!DOCTYPE response [<!ENTITY a "b">]><response><a>&a;</a></response>`],
  ["an HTML page", "<html><body>403</body></html>"],
  ["plain text", "Bad Gateway"],
  ["an empty body", ""],
])("returns null for %s", (_name, xml) => {
  expect(parseResponseXml(xml)).toBeNull();
});
