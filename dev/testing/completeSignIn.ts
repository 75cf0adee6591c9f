import { screen, waitFor } from "@testing-library/react-native";
import { SIGN_IN_CODE } from "../apiServer/fixtures/auth";
import type { TestApp } from "./renderApp";

export async function submitEmail({ user }: TestApp, email = "aigerim@example.kz"): Promise<void> {
  await user.paste(await screen.findByLabelText("E-mail"), email);
  await user.press(screen.getByRole("button", { name: "Send code" }));
}

export async function enterCode({ user }: TestApp, code: string): Promise<void> {
  await user.paste(await screen.findByLabelText("6-digit code"), code);
}

/** Fills in the open Sign-in screen and waits until it closes. */
export async function completeSignIn(app: TestApp): Promise<void> {
  await submitEmail(app);
  await enterCode(app, SIGN_IN_CODE);
  await waitFor(() => expect(app.getRoute().name).not.toBe("SignIn"));
}
