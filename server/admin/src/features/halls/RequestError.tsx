import { Alert, AlertTitle } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import { ApiError } from "../../api/ApiError.ts";
import type { PlannedSeat } from "../../api/generated/types.gen.ts";

type ErrorDetails = {
  fields?: Record<string, string>;
  seats?: Pick<PlannedSeat, "section" | "row" | "label">[];
  seatCount?: number;
};

/** A failed request, with the seats or fields that the server names. */
export function RequestError({ error }: { error: Error }): ReactElement {
  const translate = useTranslate();
  const details: ErrorDetails = error instanceof ApiError ? error.body : {};
  const { fields = {}, seats = [], seatCount = 0 } = details;
  const lines = [
    ...seats.map((seat) => translate("seatMap.seat", seat)),
    ...new Set(Object.values(fields)),
  ];
  if (seatCount > seats.length) {
    lines.push(translate("halls.moreItems", { count: seatCount - seats.length }));
  }
  return (
    <Alert severity="error" sx={{ "& ul": { m: 0, pl: 2.5 } }}>
      <AlertTitle sx={{ mb: 0 }}>{error.message}</AlertTitle>
      <ul>
        {lines.map((line) => (
          <li key={line}>{line}</li>
        ))}
      </ul>
    </Alert>
  );
}
