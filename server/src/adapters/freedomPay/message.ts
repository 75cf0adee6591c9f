/** The signature depends on field order and nesting, so a message is an ordered tree. */
export type Field = { name: string; value: string | Message };
export type Message = Field[];

/**
 * Converts form fields to a message. Nesting may be spelled with brackets (`a[0][b]`) or with
 * objects and arrays. Values of any other type are left out.
 */
export function createMessage(form: object): Message {
  const message: Message = [];
  for (const [key, value] of Object.entries(form)) {
    const path = key.replaceAll("]", "").split("[");
    if (typeof value === "string") insertField(message, path, value);
    else if (typeof value === "object" && value) insertField(message, path, createMessage(value));
  }
  return message;
}

function insertField(message: Message, path: string[], value: Field["value"]): void {
  let siblings = message;
  for (const name of path.slice(0, -1)) {
    const container = siblings.findLast((field) => field.name === name)?.value;
    const children = Array.isArray(container) ? container : [];
    if (children !== container) siblings.push({ name, value: children });
    siblings = children;
  }
  siblings.push({ name: path.at(-1) ?? "", value });
}

/** Returns undefined for a missing or empty field. */
export function getText(message: Message, name: string): string | undefined {
  const value = message.find((field) => field.name === name)?.value;
  return typeof value === "string" && value !== "" ? value : undefined;
}

/** Amounts vary in form (`-10`, `-20.00`). Returns undefined unless the field is a decimal. */
export function getAmount(message: Message, name: string): number | undefined {
  const text = getText(message, name);
  return text && /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : undefined;
}

export function getListItems(message: Message, name: string): Message[] {
  const list = message.find((field) => field.name === name)?.value;
  if (!Array.isArray(list)) return [];
  return list.map((item) => item.value).filter((value) => Array.isArray(value));
}
