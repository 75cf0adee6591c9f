import { strFromU8, Unzip, UnzipInflate, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { ImportError } from "./importIssue.ts";
import { appendRecord, type TableRecord } from "./table.ts";

// A sheet of 10,000 seats in nine columns is about 5 MB of XML.
const MAX_INFLATED_BYTES = 20 * 1024 * 1024;
const MAX_CELL_COUNT = 8_000_000;
// Deflate expands at most 1,032 times, so one chunk exceeds the limit by 8 MB at most.
const CHUNK_BYTES = 8 * 1024;

/** Returns the records of each sheet. */
export async function readXlsx(bytes: Buffer): Promise<TableRecord[][]> {
  try {
    const entries = inflateXmlEntries(bytes);
    assertCellCount(entries);
    // The parser receives the entries that were measured, not the uploaded archive.
    const sheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ data }) => {
      const records: TableRecord[] = [];
      data.forEach((cells, index) => appendRecord(records, index + 1, cells.map(formatCell)));
      return records;
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError([{ code: "unreadable_file" }]);
  }
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

/** Counts inflated bytes as they are produced, because the sizes in ZIP headers can be false. */
function inflateXmlEntries(bytes: Buffer): Record<string, Uint8Array> {
  const entries: Record<string, Uint8Array> = {};
  let inflatedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      if (inflatedBytes > MAX_INFLATED_BYTES) throw new ImportError([{ code: "file_too_large" }]);
      chunks.push(chunk);
      if (isFinal) entries[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return entries;
}

/** The parser allocates the whole rectangle up to the last value, however sparse the sheet is. */
function assertCellCount(entries: Record<string, Uint8Array>): void {
  const referencePattern = /\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,500})/g;
  let cellCount = 0;
  for (const entry of Object.values(entries)) {
    let rowCount = 0;
    let columnCount = 1;
    for (const [, column = "", row, tagEnd] of strFromU8(entry).matchAll(referencePattern)) {
      rowCount = Math.max(rowCount, Number(row));
      const isEmptyCell = tagEnd?.endsWith("/");
      if (!isEmptyCell) columnCount = Math.max(columnCount, parseColumnNumber(column));
    }
    cellCount += rowCount * columnCount;
  }
  if (cellCount > MAX_CELL_COUNT) throw new ImportError([{ code: "file_too_large" }]);
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}
