import { Alert, Button, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useNotify, useRefresh, useTranslate } from "react-admin";
import { MAX_INVITATION_SEAT_COUNT } from "../../../../../src/modules/boxOffice/limits.ts";
import { blockSeats, releaseSeats } from "../../../api/generated/sdk.gen.ts";
import { Section } from "../../../components/Section.tsx";
import { InvitationDialog } from "./InvitationDialog.tsx";
import { getSeatIds, type LiveSeat } from "./liveSeat.ts";
import { SeatList } from "./SeatList.tsx";

type Props = { performanceId: string; seats: LiveSeat[]; onClear: () => void };

/** Each action applies to those of the selected seats whose state allows it. */
export function SelectionPanel({ performanceId, seats, onClear }: Props): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  // A copy, so that a refresh of the map cannot change an invitation while it is being written.
  const [invitationSeats, setInvitationSeats] = useState<LiveSeat[] | null>(null);
  const freeSeats = seats.filter((seat) => seat.state === "free");
  const blockedSeats = seats.filter((seat) => seat.state === "blocked");
  const unsoldSeats = [...freeSeats, ...blockedSeats];
  const isOverInvitationLimit = unsoldSeats.length > MAX_INVITATION_SEAT_COUNT;
  const path = { id: performanceId };

  function completeAction(messageKey: string): void {
    notify(messageKey, { type: "success" });
    onClear();
  }
  const mutationOptions = {
    onError: (error: Error) => notify(error.message, { type: "error" }),
    onSettled: () => refresh(),
  };
  const blocking = useMutation({
    ...mutationOptions,
    mutationFn: () => blockSeats({ path, body: { seatIds: getSeatIds(freeSeats) } }),
    onSuccess: () => completeAction("boxOffice.seats.blocked"),
  });
  const release = useMutation({
    ...mutationOptions,
    mutationFn: () => releaseSeats({ path, body: { seatIds: getSeatIds(blockedSeats) } }),
    onSuccess: () => completeAction("boxOffice.seats.released"),
  });

  if (seats.length === 0) {
    return (
      <Section title={translate("boxOffice.seats.title")}>
        <Typography color="textSecondary">{translate("boxOffice.seats.selectionHint")}</Typography>
      </Section>
    );
  }
  return (
    <Section
      title={translate("boxOffice.seats.selection")}
      description={translate("boxOffice.seatCount", { smart_count: seats.length })}
      actions={<Button onClick={onClear}>{translate("boxOffice.seats.clear")}</Button>}
    >
      <Stack spacing={1.5}>
        <SeatList seats={seats} />
        {seats.some((seat) => seat.state === "held") && (
          <Alert severity="info">{translate("boxOffice.seats.heldHint")}</Alert>
        )}
        {freeSeats.length > 0 && (
          <Button variant="outlined" loading={blocking.isPending} onClick={() => blocking.mutate()}>
            {translate("boxOffice.seats.block", { smart_count: freeSeats.length })}
          </Button>
        )}
        {blockedSeats.length > 0 && (
          <Button variant="outlined" loading={release.isPending} onClick={() => release.mutate()}>
            {translate("boxOffice.seats.release", { smart_count: blockedSeats.length })}
          </Button>
        )}
        {unsoldSeats.length > 0 && (
          <Button
            variant="contained"
            disabled={isOverInvitationLimit}
            onClick={() => setInvitationSeats(unsoldSeats)}
          >
            {translate("boxOffice.invitation.action")}
          </Button>
        )}
        {isOverInvitationLimit && (
          <Typography variant="caption" color="textSecondary">
            {translate("boxOffice.invitation.limit", { count: MAX_INVITATION_SEAT_COUNT })}
          </Typography>
        )}
      </Stack>
      {invitationSeats && (
        <InvitationDialog
          performanceId={performanceId}
          seats={invitationSeats}
          onClose={() => setInvitationSeats(null)}
        />
      )}
    </Section>
  );
}
