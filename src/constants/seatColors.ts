export type SeatColors = {
  /** One per price, highest first; repeated when a hall has more prices. */
  prices: string[];
  onSeat: string;
  held: string;
  heldTint: string;
  sold: string;
};

export const lightSeatColors: SeatColors = {
  prices: ["#BD5B00", "#0B66D0", "#0C7F70", "#BE2F78", "#5A7A0E", "#7A5230", "#475A7A"],
  onSeat: "#FFFFFF",
  held: "#7C3AED",
  heldTint: "#F1EAFE",
  sold: "#C2C8D4",
};

export const darkSeatColors: SeatColors = {
  prices: ["#F7A93B", "#5FA8FF", "#3CC7B0", "#F584BC", "#AACF52", "#D2A77E", "#A2B4D6"],
  onSeat: "#0E1118",
  held: "#B99AFF",
  heldTint: "#2A2145",
  sold: "#4A5366",
};
