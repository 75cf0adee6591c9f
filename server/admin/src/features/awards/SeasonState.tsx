import { Stack } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffSeason } from "../../api/generated/types.gen.ts";
import { StatusChip, type StatusTone } from "../../components/StatusChip.tsx";

type DisplayedState = StaffSeason["state"] | "scheduled" | "overdue";

const toneByState: Record<DisplayedState, StatusTone> = {
  scheduled: "neutral",
  open: "info",
  finalists: "warning",
  overdue: "danger",
  closed: "neutral",
};

function getDisplayedState({ state, hasStarted, isOverdue }: StaffSeason): DisplayedState {
  if (isOverdue) return "overdue";
  return hasStarted ? state : "scheduled";
}

export function SeasonState({ season }: { season: StaffSeason }): ReactElement {
  const translate = useTranslate();
  const state = getDisplayedState(season);
  return (
    <Stack direction="row" flexWrap="wrap" gap={0.75}>
      <StatusChip tone={toneByState[state]} label={translate(`awards.states.${state}`)} />
      {season.isCurrent && <StatusChip tone="success" label={translate("awards.states.current")} />}
    </Stack>
  );
}
