import { darkSeatColors, lightSeatColors, type SeatColors } from "@/constants/seatColors";
import { useTheme } from "@/hooks/useTheme";
import type { SeatOffer } from "@/lib/seats/seatOffer";

export function useSeatColors(): SeatColors {
  return useTheme().isDark ? darkSeatColors : lightSeatColors;
}

export function getPriceColor(
  colors: SeatColors,
  offer: SeatOffer,
  priceKzt: number,
): string | undefined {
  return colors.prices[offer.prices.indexOf(priceKzt) % colors.prices.length];
}
