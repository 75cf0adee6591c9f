import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";
import { MAX_FILE_BYTES } from "../plan/plannedSeat.ts";
import { importHall } from "./importHall.ts";

function importLines(lines, options = {}) {
  return importHall(Buffer.from(lines.join("\n")), options);
}

function getLabels({ seats }) {
  return seats.map((seat) => seat.label);
}

const RANGE_LINES = [
  "Сектор;Ряд;Место с;Место по;Зона",
  "Партер;1;1;3;A",
  "Партер;2;1;4;B",
  "Балкон;1;1;2;C",
];

describe("importHall with a CSV file", () => {
  it("expands a line per row range into seats", async () => {
    const { seats } = await importLines(RANGE_LINES);

    expect(seats.map((seat) => `${seat.section} ${seat.row}-${seat.label} ${seat.zone}`)).toEqual([
      ...["1-1 A", "1-2 A", "1-3 A", "2-1 B", "2-2 B", "2-3 B", "2-4 B"].map((s) => `Партер ${s}`),
      ...["1-1 C", "1-2 C"].map((s) => `Балкон ${s}`),
    ]);
  });

  it.each([
    ["windows-1251", (text) => iconv.encode(text, "windows-1251")],
    ["UTF-16", (text) => iconv.encode(text, "utf-16")],
    ["a byte order mark", (text) => `\uFEFF${text}`],
    ["CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["commas", (text) => text.replaceAll(";", ",")],
    ["tabs", (text) => text.replaceAll(";", "\t")],
    ["a title and empty lines", (text) => `Схема зала, большая сцена\n;;;;\n\n${text}\n\n`],
    ["200,000 trailing empty lines", (text) => text + "\n;;;;".repeat(200_000)],
    ["a total line", (text) => `${text}\nИтого;;;9;`],
    ["stray spaces", (text) => text.replace("Партер;2", " Партер\u00A0; 2 ")],
    ["a merged section cell", (text) => text.replace("Партер;2", ";2")],
    ["decimal zeros", (text) => text.replace("1;1;3", "1,0;1.00;03")],
    ["upper-case English headers", (text) => text.replace(/.*/, "SECTION;ROW;FROM;TO;ZONE")],
    ["Kazakh headers", (text) => text.replace(/.*/, "Бөлім;Қатар;Бірінші орын;Соңғы орын;Аймақ")],
  ])("reads the same hall from a file with %s", async (_name, transform) => {
    const expected = await importLines(RANGE_LINES);

    const result = await importHall(Buffer.from(transform(RANGE_LINES.join("\n"))));

    expect(result.seats).toEqual(expected.seats);
  });

  it("decodes the file with the encoding that staff choose", async () => {
    const bytes = iconv.encode("Бөлім;Қатар;Орын\nҚабырға;1;1", "RK1048");

    const { seats } = await importHall(bytes, { encoding: "RK1048" });

    expect(seats[0].section).toBe("Қабырға");
  });

  it("treats zones that differ in case or keyboard layout as one", async () => {
    const { seats } = await importLines(["row,seat,zone", "1,1,c", "1,2,C", "1,3,C", "1,4,\u0421"]);

    expect(seats.map((seat) => seat.zone)).toEqual(["C", "C", "C", "C"]);
  });

  it("keeps a lettered label and takes its number", async () => {
    const { seats } = await importLines(["Қатар,Орын", "1,8", "1,8а"]);

    expect(seats[1]).toMatchObject({ label: "8а", number: 8 });
  });

  it.each([
    ["a range in one cell", ["row,seat", "1,2–4"], ["2", "3", "4"]],
    ["a descending range", ["row,from,to", "1,3,1"], ["3", "2", "1"]],
    ["a seat count", ["Ряд,Количество мест", "1,3"], ["1", "2", "3"]],
    ["a count under a plural header", ["row,seats", "1,2", "2,1"], ["1", "2", "1"]],
    ["labels prefixed with the row", ["row,seat", "1,1-2", "2,2-5"], ["1-2", "2-5"]],
  ])("reads %s", async (_name, lines, expectedLabels) => {
    expect(getLabels(await importLines(lines))).toEqual(expectedLabels);
  });

  it("reads wheelchair spaces", async () => {
    const { seats } = await importLines(["Ряд,Место,Для коляски", "1,1,да", "1,2,"]);

    expect(seats.map((seat) => seat.isWheelchairSpace)).toEqual([true, false]);
  });
});

describe("importHall column mapping", () => {
  const lines = ["zone,row,start,end", "Left,B1,1,2", "Right,B1,1,2", "Rear,B1,1,2"];

  it("asks for the section column when seats repeat without one", async () => {
    const { issues } = await importLines(lines);

    expect(issues).toEqual([{ code: "missing_column", field: "section" }]);
  });

  it("applies the mapping that staff choose", async () => {
    const { seats } = await importLines(lines, {
      mapping: { section: 0, row: 1, seat: 2, lastSeat: 3 },
    });

    expect(new Set(seats.map((seat) => seat.section))).toEqual(new Set(["Left", "Right", "Rear"]));
  });

  it("returns the columns of a table with unknown headers", async () => {
    const { table } = await importLines(["rivi,paikka", "1,7", "1,8"]);

    expect(table.columns).toEqual([
      { header: "rivi", sampleValues: ["1"] },
      { header: "paikka", sampleValues: ["7", "8"] },
    ]);
  });

  it("keeps the first line of a table without headers", async () => {
    const result = await importLines(["1,7", "1,8"], { mapping: { row: 0, seat: 1 } });

    expect(getLabels(result)).toEqual(["7", "8"]);
  });
});

describe("importHall with an invalid file", () => {
  it("names both lines of a duplicate seat and returns no seats", async () => {
    const result = await importLines(["section,row,seat", "Pit,1,1", "Pit,1,2", "pit,1,2"]);

    expect(result).toMatchObject({
      seats: [],
      issues: [{ code: "duplicate_seat", firstLine: 3, line: 4, row: "1", label: "2" }],
    });
  });

  it.each([
    ["windows-1251", "row,seat\n1,8а", "1,8\uFFFD"],
    ["windows-1252", "section,row,seat\nSüd,1,1", "S\uFFFDd,1,1"],
  ])(
    "asks for the encoding of a %s file that is too short to detect",
    async (name, text, value) => {
      const result = await importHall(iconv.encode(text, name));

      expect(result).toMatchObject({
        encoding: "UTF-8",
        issues: [{ code: "corrupt_text", value }],
      });
    },
  );

  it("counts titles and empty lines in line numbers", async () => {
    const { issues } = await importLines(["Hall", "", "row,seat", "1,1", "", ",2", "1,"]);

    expect(issues).toMatchObject([
      { code: "missing_value", line: 6, field: "row" },
      { code: "missing_value", line: 7, field: "seat" },
    ]);
  });

  it.each([
    ["invalid_seat", ["row,seat", "1,19.янв"]],
    ["invalid_seat", ["row,seat", "1,-5"]],
    ["invalid_number", ["row,from,to", "1,1,ten"]],
    ["invalid_flag", ["row,seat,wheelchair", "1,1,maybe"]],
    ["value_too_long", ["section,row,seat", `${"a".repeat(65)},1,1`]],
    ["corrupt_text", ["section,row,seat", "?абыр?а,1,1"]],
    ["formula_error", ["row,seat", "#REF!,1"]],
    ["too_many_seats", ["row,from,to", "1,1,999999999999"]],
    ["unreadable_file", ["row,seat", '"1,1']],
  ])("reports %s with its line for %j", async (code, lines) => {
    expect((await importLines(lines)).issues).toMatchObject([{ code, line: 2 }]);
  });

  it("reports two seats with the same coordinates", async () => {
    const { issues } = await importLines(["row,seat,x,y", "1,1,5,5", "1,2,5,5"]);

    expect(issues).toMatchObject([{ code: "overlapping_seats", firstLine: 2, line: 3 }]);
  });

  it.each([
    [100, { issueCount: 0 }],
    [101, { issues: [{ code: "too_many_seats", line: 102 }] }],
  ])("applies the 10,000-seat limit to %i rows of 100 seats", async (rowCount, expected) => {
    const rows = Array.from({ length: rowCount }, (_, index) => `${index + 1},1,100`);

    expect(await importLines(["row,from,to", ...rows])).toMatchObject(expected);
  });

  it.each([
    ["file_too_large", Buffer.alloc(MAX_FILE_BYTES + 1, "a")],
    ["file_too_large", Buffer.from(`row,seat${"\n".repeat(100_000)}1,1`)],
    ["no_seats", Buffer.from("")],
    ["no_seats", Buffer.from("row,seat\n")],
    ["unreadable_file", Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13])],
  ])("reports %s for the whole file", async (code, bytes) => {
    expect((await importHall(bytes)).issues).toEqual([{ code }]);
  });
});
