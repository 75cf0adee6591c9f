// Each has a contrast of 3:1 or more with white labels and with both themes' backgrounds.
const ZONE_COLORS = [
  "#C96A04",
  "#1670DB",
  "#0E8A7B",
  "#9254DE",
  "#D6336C",
  "#5C8A0D",
  "#1C87A8",
  "#96694A",
  "#6B7489",
] as const;

/** Returns the colour of the zone at `zoneIndex`. Colours repeat after the ninth zone. */
export function getZoneColor(zoneIndex: number): string {
  return ZONE_COLORS[zoneIndex % ZONE_COLORS.length] ?? ZONE_COLORS[0];
}
