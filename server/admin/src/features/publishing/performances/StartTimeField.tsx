import { TextField } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { formatTimeZone } from "../cities/timeZones.ts";

type Props = { timeZone: string; value: string; onChange: (localStartsAt: string) => void };

export function StartTimeField({ timeZone, value, onChange }: Props): ReactElement {
  const translate = useTranslate();
  return (
    <TextField
      required
      type="datetime-local"
      label={translate("publishing.performances.newStartsAt")}
      helperText={translate("publishing.performances.timeZoneHint", {
        timeZone: formatTimeZone(timeZone, translate),
      })}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}
