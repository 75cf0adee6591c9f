import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { completeSignIn, enterCode, submitEmail } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";

const rateLimitedResponse = {
  status: 429,
  headers: { "retry-after": "600" },
  body: { code: "rate_limited", message: "Too many requests" },
};

it("stores the token and returns to the previous screen", async () => {
  const app = await renderApp({ route: "Cabinet" });
  await app.navigate("SignIn");

  await completeSignIn(app);

  expect(app.getRoute().name).toBe("Cabinet");
  expect(await app.services.tokenStorage.getToken()).toEqual(expect.any(String));
});

describe("e-mail step", () => {
  it("trims and lower-cases the address", async () => {
    const app = await renderApp({ route: "SignIn" });
    await submitEmail(app, " Aida@Example.kz ");

    expect(await screen.findByText("aida@example.kz")).toBeOnTheScreen();
    expect(app.server.getRequests("POST /auth/code")).toMatchObject([
      { body: { email: "aida@example.kz" } },
    ]);
  });

  it("rejects a malformed address without a request", async () => {
    const app = await renderApp({ route: "SignIn" });
    await submitEmail(app, "aida@example");

    expect(await screen.findByText(/Check the address/)).toBeOnTheScreen();
    expect(app.server.getRequests("POST /auth/code")).toEqual([]);
  });

  it("disables sending while offline", async () => {
    await renderApp({ route: "SignIn", offline: true });

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
  });

  it("says that the viewer is offline when the server is unreachable", async () => {
    const app = await renderApp({ route: "SignIn" });
    app.server.setReachable(false);

    await submitEmail(app);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it("lets a rate-limited viewer enter an earlier code", async () => {
    const app = await renderApp({ route: "SignIn" });
    app.server.override("POST /auth/code", rateLimitedResponse);
    await submitEmail(app);

    await app.user.press(await screen.findByRole("button", { name: "I already have a code" }));

    expect(screen.getByText("Enter the code")).toBeOnTheScreen();
  });

  it("opens the terms in the current language", async () => {
    const app = await renderApp({ route: "SignIn", language: "kk" });
    await app.user.press(screen.getByRole("link", { name: "Пайдалану шарттары" }));

    expect(Linking.openURL).toHaveBeenCalledWith(`${app.server.url}/legal/terms?lang=kk`);
  });
});

describe("code step", () => {
  async function renderCodeStep() {
    const app = await renderApp({ route: "SignIn" });
    await submitEmail(app);
    await screen.findByText("Enter the code");
    return app;
  }

  it("accepts a code pasted with text and spaces", async () => {
    const app = await renderCodeStep();
    await enterCode(app, "Code: 482 915");

    await waitFor(() => expect(app.getRoute().name).toBe("Playbill"));
  });

  it("shows a wrong code and accepts a retry", async () => {
    const app = await renderCodeStep();
    await enterCode(app, "111111");
    await screen.findByText("That code is wrong. Check it and try again.");

    await app.user.type(screen.getByLabelText("6-digit code"), "482915");

    await waitFor(() => expect(app.getRoute().name).toBe("Playbill"));
  });

  it("asks for the missing digits", async () => {
    const app = await renderCodeStep();
    await enterCode(app, "482");
    await app.user.press(screen.getByRole("button", { name: "Verify" }));

    expect(await screen.findByText("Enter all 6 digits.")).toBeOnTheScreen();
  });

  it("shows the wait and disables Verify after a 429", async () => {
    const app = await renderCodeStep();
    app.server.override("POST /auth/verify", rateLimitedResponse);
    await enterCode(app, "111111");

    expect(
      await screen.findByText(/Too many attempts. Try again in (10:00|9:5\d)/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Verify" })).toBeDisabled();
  });

  it("sends a new code once the 60-second countdown ends", async () => {
    const app = await renderCodeStep();
    expect(screen.getByText(/Send a new code in/)).toBeOnTheScreen();

    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
    const resendButton = await screen.findByRole("button", { name: "Send a new code" });
    dateSpy.mockRestore();
    await app.user.press(resendButton);

    expect(await screen.findByText("We sent a new code")).toBeOnTheScreen();
    expect(app.server.getRequests("POST /auth/code")).toHaveLength(2);
  });

  it("keeps the address when going back to change it", async () => {
    const app = await renderCodeStep();
    await app.user.press(screen.getByRole("button", { name: "Use another e-mail" }));

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("aigerim@example.kz");
  });
});
