import type { HallSeat } from "@/lib/api/generated/types.gen";
import type { Point } from "@/lib/seats/geometry";
import type { HallLayout } from "@/lib/seats/hallLayout";
import type { SeatOffer } from "@/lib/seats/seatOffer";

export const SEAT_DIAMETER = 25;
const HELD_RADIUS = 10.5;

/** SVG path data, one string per appearance, so the node count does not grow with the hall. */
export type SeatPaths = {
  free: { priceKzt: number; seats: string; wheelchairSpaces: string }[];
  wheelchairIcons: string;
  held: string;
  sold: string;
};

/** A near-zero-length segment: its stroke's line cap draws a disc or a square. */
function drawDot({ x, y }: Point): string {
  return `M${x} ${y}h.01`;
}

function drawRing({ x, y }: Point): string {
  const arc = `a${HELD_RADIUS} ${HELD_RADIUS} 0 1 0`;
  return `M${x - HELD_RADIUS} ${y}${arc} ${2 * HELD_RADIUS} 0${arc} ${-2 * HELD_RADIUS} 0`;
}

export function drawWheelchairIcon({ x, y }: Point): string {
  const head = `M${x - 2.6} ${y - 7}a.8 .8 0 1 0 1.6 0a.8 .8 0 1 0-1.6 0`;
  const body = `M${x - 1.8} ${y - 4}v5.5h5.5l2.5 5h1.5M${x - 1.8} ${y - 1.8}h4.5`;
  const wheel = `M${x - 4.4} ${y - 1}a4.7 4.7 0 1 0 6.6 6`;
  return head + body + wheel;
}

export function drawStage({ width, stageDepth }: HallLayout): string {
  const stageWidth = width * 0.52;
  const sideDepth = stageDepth * 0.26;
  const apron = `q${-stageWidth / 2} ${sideDepth} ${-stageWidth} 0`;
  return `M${(width - stageWidth) / 2} ${stageDepth * 0.1}h${stageWidth}v${sideDepth}${apron}z`;
}

export function buildSeatPaths(seats: HallSeat[], offer: SeatOffer): SeatPaths {
  const free = offer.prices.map((priceKzt) => ({ priceKzt, seats: "", wheelchairSpaces: "" }));
  const freeByPrice = new Map(free.map((group) => [group.priceKzt, group]));
  const paths = { free, wheelchairIcons: "", held: "", sold: "" };

  for (const seat of seats) {
    const status = offer.getStatus(seat);
    const group = freeByPrice.get(offer.getPrice(seat));
    if (status === "held") paths.held += drawRing(seat);
    else if (status === "sold" || !group) paths.sold += drawDot(seat);
    else if (seat.isWheelchairSpace) {
      group.wheelchairSpaces += drawDot(seat);
      paths.wheelchairIcons += drawWheelchairIcon(seat);
    } else group.seats += drawDot(seat);
  }
  return paths;
}
