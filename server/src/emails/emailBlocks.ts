/** The parts of an e-mail. Every string is plain text and is escaped in the HTML. */
export type EmailBlock =
  | { type: "paragraph"; text: string }
  | { type: "code"; code: string }
  | { type: "details"; rows: { label: string; value: string }[] }
  | { type: "button"; label: string; url: string }
  /** `qrCid` is the `cid` of the attachment that holds the QR image. */
  | { type: "ticket"; qrCid: string; seatLine: string; shortCode: string }
  | { type: "note"; text: string };

export function formatBlockAsText(block: EmailBlock): string {
  switch (block.type) {
    case "paragraph":
    case "note":
      return block.text;
    case "code":
      return block.code;
    case "details":
      return block.rows.map(({ label, value }) => `${label}: ${value}`).join("\n");
    case "button":
      return `${block.label}: ${block.url}`;
    case "ticket":
      return `${block.seatLine}\n${block.shortCode}`;
  }
}
