import type { SelectionMode } from "./useMapInput.ts";

/** `toggle` removes the seats when all of them are selected, and otherwise adds them. */
export function updateSelection(
  selection: ReadonlySet<string>,
  seatIds: string[],
  mode: SelectionMode,
): Set<string> {
  if (mode === "replace") return new Set(seatIds);
  const updatedSelection = new Set([...selection, ...seatIds]);
  if (mode === "toggle" && updatedSelection.size === selection.size) {
    for (const seatId of seatIds) updatedSelection.delete(seatId);
  }
  return updatedSelection;
}
