import { useState } from "react";
import type { PlannedSeat } from "../../../api/generated/types.gen.ts";

const MAX_UNDO_COUNT = 100;

export type PlanHistory = {
  seats: PlannedSeat[];
  setSeats: (seats: PlannedSeat[]) => void;
  canUndo: boolean;
  undo: () => void;
};

export function usePlanHistory(initialSeats: PlannedSeat[]): PlanHistory {
  const [versions, setVersions] = useState([initialSeats]);
  return {
    seats: versions.at(-1) ?? initialSeats,
    setSeats: (seats) => setVersions((previous) => [...previous.slice(-MAX_UNDO_COUNT), seats]),
    canUndo: versions.length > 1,
    undo: () => setVersions((previous) => previous.slice(0, -1)),
  };
}
