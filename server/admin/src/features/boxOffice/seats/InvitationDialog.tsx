import { MenuItem, Stack, TextField, Typography } from "@mui/material";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { createInvitation } from "../../../api/generated/sdk.gen.ts";
import { ConfirmDialog } from "../../../components/ConfirmDialog.tsx";
import { contentLocales, type LocalizedText } from "../../../lib/locale.ts";
import { getSeatIds, type LiveSeat } from "./liveSeat.ts";
import { SeatList } from "./SeatList.tsx";

type Props = { performanceId: string; seats: LiveSeat[]; onClose: () => void };

export function InvitationDialog({ performanceId, seats, onClose }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [email, setEmail] = useState("");
  const [locale, setLocale] = useState<keyof LocalizedText>("ru");

  async function sendInvitation(): Promise<void> {
    const body = { email, locale, seatIds: getSeatIds(seats) };
    await createInvitation({ path: { id: performanceId }, body });
    notify("boxOffice.invitation.sent", { type: "success" });
    refresh();
  }

  return (
    <ConfirmDialog
      title={translate("boxOffice.invitation.title", { smart_count: seats.length })}
      confirmLabel={translate("boxOffice.invitation.send")}
      isConfirmDisabled={!email.trim()}
      onConfirm={sendInvitation}
      onClose={onClose}
    >
      <Stack spacing={2}>
        <SeatList seats={seats} />
        <Typography color="textSecondary">
          {translate("boxOffice.invitation.description")}
        </Typography>
        <TextField
          autoFocus
          label={translate("boxOffice.invitation.email")}
          value={email}
          onChange={(event) => setEmail(event.target.value)}
          slotProps={{ htmlInput: { inputMode: "email", autoCapitalize: "none" } }}
        />
        <TextField
          select
          label={translate("boxOffice.invitation.language")}
          helperText={translate("boxOffice.invitation.languageHint")}
          value={locale}
          onChange={(event) => setLocale(event.target.value as keyof LocalizedText)}
        >
          {contentLocales.map((option) => (
            <MenuItem key={option} value={option}>
              {translate(`common.languages.${option}`)}
            </MenuItem>
          ))}
        </TextField>
      </Stack>
    </ConfirmDialog>
  );
}
