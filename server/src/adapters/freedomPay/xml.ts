import { XMLBuilder, XMLParser } from "fast-xml-parser";
import type { Message } from "./message.ts";

/** fast-xml-parser's ordered form: `{ tagName: children }` or `{ "#text": text }`. */
type XmlNode = Record<string, XmlNode[] | string>;

const TEXT_NODE_NAME = "#text";

// The signature covers the decoded text, so values are neither converted nor trimmed.
const parser = new XMLParser({
  preserveOrder: true,
  parseTagValue: false,
  trimValues: false,
  // Also decodes numeric character references, which the provider uses for Cyrillic text.
  htmlEntities: true,
});
const builder = new XMLBuilder({ preserveOrder: true });

function convertFromNodes(nodes: XmlNode[]): Message | string {
  const fields = nodes
    .flatMap((node) => Object.entries(node))
    .flatMap(([name, children]) =>
      Array.isArray(children) ? [{ name, value: convertFromNodes(children) }] : [],
    );
  return fields.length > 0 ? fields : nodes.map((node) => node[TEXT_NODE_NAME]).join("");
}

function convertToNodes(value: Message | string): XmlNode[] {
  if (typeof value === "string") return [{ [TEXT_NODE_NAME]: value }];
  return value.map((field) => ({ [field.name]: convertToNodes(field.value) }));
}

/** Returns the fields under `<response>`, or null for any other document or one with a DOCTYPE. */
export function parseResponseXml(xml: string): Message | null {
  if (/<!DOCTYPE/i.test(xml)) return null;
  try {
    const document = convertFromNodes(parser.parse(xml) as XmlNode[]);
    if (typeof document === "string") return null;
    const fields = document.find((field) => field.name === "response")?.value;
    return Array.isArray(fields) ? fields : null;
  } catch {
    return null;
  }
}

export function buildResponseXml(message: Message): string {
  const root = builder.build(convertToNodes([{ name: "response", value: message }]));
  return `<?xml version="1.0" encoding="utf-8"?>${root}`;
}
