import { strToU8, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { importHall } from "./importHall.ts";

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function createRowXml(rowNumber, values, columns = "ABCDE") {
  const cells = values.map((value, index) =>
    typeof value === "number"
      ? `<c r="${columns[index]}${rowNumber}"><v>${value}</v></c>`
      : `<c r="${columns[index]}${rowNumber}" t="inlineStr"><is><t>${value}</t></is></c>`,
  );
  return `<row r="${rowNumber}">${cells.join("")}</row>`;
}

function createWorkbook(sheets) {
  const ids = sheets.map((_, index) => index + 1);
  const sheetTags = ids.map((id) => `<sheet name="S${id}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationshipTags = ids.map(
    (id) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const files = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationshipTags.join("")}</Relationships>`],
    ...sheets.map((rowsXml, index) => [
      `xl/worksheets/sheet${index + 1}.xml`,
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ]),
  ];
  const entries = Object.fromEntries(files.map(([name, xml]) => [name, strToU8(xml)]));
  return Buffer.from(zipSync(entries, { level: 1 }));
}

const HEADER_XML = createRowXml(3, ["Сектор", "Ряд", "Место с", "Место по"]);

describe("importHall with an XLSX file", () => {
  it("reads the sheet that has the plan", async () => {
    const planXml = HEADER_XML + createRowXml(4, ["Партер", 1, 5, 6]);

    const { seats } = await importHall(createWorkbook([createRowXml(1, ["Notes", 1]), planXml]));

    expect(seats).toMatchObject([{ section: "Партер", row: "1", label: "5" }, { label: "6" }]);
  });

  it("reports the sheet's own row number", async () => {
    const planXml = HEADER_XML + createRowXml(9, ["Партер", 1, 1, "ten"]);

    const { issues } = await importHall(createWorkbook([planXml]));

    expect(issues).toMatchObject([{ code: "invalid_number", line: 9, value: "ten" }]);
  });

  it("rejects a small file that inflates beyond the limit", async () => {
    const { issues } = await importHall(createWorkbook([" ".repeat(21 * 1024 * 1024)]));

    expect(issues).toEqual([{ code: "file_too_large" }]);
  });

  it("rejects a sheet with a value in its last cell", async () => {
    const { issues } = await importHall(createWorkbook([createRowXml(1048576, [1], ["XFD"])]));

    expect(issues).toEqual([{ code: "file_too_large" }]);
  });

  it("rejects a truncated file", async () => {
    const { issues } = await importHall(createWorkbook([HEADER_XML]).subarray(0, 100));

    expect(issues).toEqual([{ code: "unreadable_file" }]);
  });
});
