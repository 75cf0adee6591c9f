import { fireEvent, screen } from "@testing-library/react-native";
import { PAYMENT_URL } from "@dev/apiServer/fixtures/purchases";
import { finishPayment, renderPayment } from "@dev/testing/purchaseSteps";

function getPaymentView() {
  return screen.getByTestId("payment-view");
}

it("opens the order's payment page", async () => {
  await renderPayment();

  expect(getPaymentView()).toHaveAccessibleName(PAYMENT_URL);
});

it("shows a spinner until the page has loaded", async () => {
  await renderPayment();
  expect(screen.getByText("Opening the secure payment page")).toBeOnTheScreen();

  fireEvent(getPaymentView(), "load");

  expect(screen.queryByText("Opening the secure payment page")).toBeNull();
});

it("stays open on the card issuer's page", async () => {
  const app = await renderPayment();

  expect(fireEvent(getPaymentView(), "navigate", "https://acs.bank.kz/3ds")).toBe(true);
  expect(app.getRoute().name).toBe("Payment");
});

it("reloads the page after an error", async () => {
  const app = await renderPayment();
  fireEvent(getPaymentView(), "error");
  expect(screen.getByText("The payment page didn't load")).toBeOnTheScreen();

  await app.user.press(screen.getByRole("button", { name: "Try again" }));

  expect(getPaymentView()).toBeOnTheScreen();
});

it("opens the result at a return URL", async () => {
  const app = await renderPayment();

  await finishPayment(app);

  expect(app.getRoute().name).toBe("PaymentResult");
});

it("opens the result when closed with the back button", async () => {
  const app = await renderPayment();

  await app.goBack();

  expect(screen.getByText("Checking your payment")).toBeOnTheScreen();
});
