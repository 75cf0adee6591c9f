import Papa from "papaparse";
import { ImportError } from "./importIssue.ts";
import { appendRecord, type TableRecord } from "./table.ts";

const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const MAX_LINE_COUNT = 100_000;

export function readCsv(text: string): TableRecord[] {
  // Excel can append up to a million lines that hold only separators.
  const contentLength = text.search(/[^\s,;][\s,;]*$/) + 1;
  const normalizedText = text.slice(0, contentLength).replace(/\r\n?/g, "\n");
  const records: TableRecord[] = [];
  let line = 0;
  Papa.parse<string[]>(normalizedText, {
    delimiter: detectDelimiter(normalizedText),
    newline: "\n",
    step: ({ data, errors }) => {
      line += 1;
      if (line > MAX_LINE_COUNT) throw new ImportError([{ code: "file_too_large" }]);
      if (errors.some((error) => error.code === "MissingQuotes")) {
        throw new ImportError([{ code: "unreadable_file", line }]);
      }
      appendRecord(records, line, data);
    },
  });
  return records;
}

/** Papa Parse guesses from the first lines it is given, which must not be titles or notes. */
function detectDelimiter(text: string): string {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split("\n");
  const sample = lines.filter((line) => /[,;\t|]\s*"?\d/.test(line)).join("\n");
  return Papa.parse(sample, { preview: 1, skipEmptyLines: true }).meta.delimiter;
}
