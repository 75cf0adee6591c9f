import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { createTickets } from "@dev/apiServer/fixtures/tickets";
import "@/lib/i18n";
import TicketQrCode from "./TicketQrCode";

it.each([
  [390, 220],
  [320, 200],
])("on a %i pt screen, draws the QR code at %i pt", (width, expectedSize) => {
  Dimensions.set({ window: { ...Dimensions.get("window"), width } });

  render(<TicketQrCode ticket={createTickets()[0]} />);

  expect(screen.UNSAFE_getByType(QRCode).props.size).toBe(expectedSize);
});
