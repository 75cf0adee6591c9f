import { MenuItem, TextField } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { HallImportResult } from "../../../api/generated/types.gen.ts";

export type Encoding = NonNullable<HallImportResult["encoding"]>;

const ENCODING_NAMES: Record<Encoding, string> = {
  "UTF-8": "UTF-8",
  "UTF-16LE": "UTF-16 LE",
  "UTF-16BE": "UTF-16 BE",
  "windows-1251": "Windows-1251",
  "windows-1252": "Windows-1252",
  "KOI8-R": "KOI8-R",
  RK1048: "KZ-1048",
  macCyrillic: "Mac Cyrillic",
  cp866: "DOS 866",
};

type Props = { value: Encoding; onChange: (encoding: Encoding) => void };

export function EncodingSelect({ value, onChange }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <TextField
      select
      margin="none"
      label={translate("halls.import.encoding")}
      value={value}
      onChange={(event) => onChange(event.target.value as Encoding)}
      sx={{ width: 180 }}
    >
      {Object.entries(ENCODING_NAMES).map(([encoding, name]) => (
        <MenuItem key={encoding} value={encoding}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );
}
