import { Box, MenuItem, TextField, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import {
  COLUMN_FIELDS,
  type ColumnField,
} from "../../../../../src/modules/halls/import/detectColumns.ts";
import type { HallImportResult } from "../../../api/generated/types.gen.ts";

export type ColumnMapping = Partial<Record<ColumnField, number>>;

const UNUSED = "unused";

type Props = {
  columns: NonNullable<HallImportResult["table"]>["columns"];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
};

export function ColumnMappingTable({ columns, mapping, onChange }: Props): ReactElement {
  const translate = useTranslate();

  function assignField(columnIndex: number, field: string): void {
    const entries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
    onChange(Object.fromEntries(field === UNUSED ? entries : [...entries, [field, columnIndex]]));
  }

  return (
    <div>
      <Typography variant="h3">{translate("halls.import.mappingTitle")}</Typography>
      <Box
        sx={{
          display: "grid",
          gap: 1.5,
          mt: 1,
          gridTemplateColumns: "repeat(auto-fill, minmax(170px, 1fr))",
        }}
      >
        {columns.map(({ header, sampleValues }, index) => (
          <div key={index}>
            <TextField
              select
              fullWidth
              label={header || translate("halls.import.column", { number: index + 1 })}
              value={COLUMN_FIELDS.find((field) => mapping[field] === index) ?? UNUSED}
              onChange={(event) => assignField(index, event.target.value)}
            >
              {[...COLUMN_FIELDS, UNUSED].map((field) => (
                <MenuItem key={field} value={field}>
                  {translate(`halls.fields.${field}`)}
                </MenuItem>
              ))}
            </TextField>
            {sampleValues.map((value) => (
              <Typography key={value} variant="body2" color="textSecondary" noWrap px={1.75}>
                {value}
              </Typography>
            ))}
          </div>
        ))}
      </Box>
    </div>
  );
}
