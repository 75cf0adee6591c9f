import { Stack, TextField } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import type { StaffPerformance } from "../../../api/generated/types.gen.ts";
import { ConfirmDialog, type ConfirmDialogProps } from "../../../components/ConfirmDialog.tsx";
import { formatTimeZone } from "../cities/timeZones.ts";

type Props = Omit<ConfirmDialogProps, "onConfirm"> & {
  performance: StaffPerformance;
  onConfirm: (localStartsAt: string) => Promise<void>;
};

/** Asks for a start time, in the venue's time zone, other than that of `performance`. */
export function StartTimeDialog({
  performance,
  isConfirmDisabled,
  onConfirm,
  children,
  ...dialogProps
}: Props): ReactElement {
  const translate = useTranslate();
  const [localStartsAt, setLocalStartsAt] = useState(performance.localStartsAt);
  return (
    <ConfirmDialog
      {...dialogProps}
      isConfirmDisabled={isConfirmDisabled || localStartsAt === performance.localStartsAt}
      onConfirm={() => onConfirm(localStartsAt)}
    >
      <Stack spacing={2.5}>
        {children}
        <TextField
          required
          type="datetime-local"
          label={translate("publishing.performances.newStartsAt")}
          helperText={translate("publishing.performances.timeZoneHint", {
            timeZone: formatTimeZone(performance.timeZone, translate),
          })}
          value={localStartsAt}
          onChange={(event) => setLocalStartsAt(event.target.value)}
          slotProps={{ inputLabel: { shrink: true } }}
        />
      </Stack>
    </ConfirmDialog>
  );
}
