import { createTickets } from "@dev/apiServer/fixtures/tickets";
import { createErrorResponse } from "@dev/apiServer/route";
import { renderApp } from "@dev/testing/renderApp";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { expireSession } from "@/store/sessionSlice";

async function renderSettings(options = {}) {
  const app = await renderApp({
    route: "Settings",
    signedIn: true,
    prepare: (server) => (server.state.tickets = createTickets()),
    ...options,
  });
  await screen.findByText("aigerim@example.kz");
  await waitFor(() => expect(app.store.getState().tickets.items).not.toBeNull());
  return app;
}

async function pressButtons(app, ...names) {
  for (const name of names) await app.user.press(await screen.findByRole("button", { name }));
}

async function saveName(app, name) {
  await pressButtons(app, /^Display name/);
  fireEvent.changeText(screen.getByDisplayValue("Aigerim"), name);
  await pressButtons(app, "Save");
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe("for a guest", () => {
  it("offers only the settings of this phone", async () => {
    await renderApp({ route: "Settings" });

    expect(await screen.findByRole("button", { name: "City, Almaty" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Language, English" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Local reset/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Export data|Sign out|Delete account|Display name/)).toBeNull();
  });

  it("changes the city on this phone", async () => {
    const app = await renderApp({ route: "Settings" });

    await pressButtons(app, /^City/);
    await app.user.press(await screen.findByRole("radio", { name: "Astana" }));

    expect(await screen.findByRole("button", { name: "City, Astana" })).toBeOnTheScreen();
  });

  it("opens the page about account deletion", async () => {
    const app = await renderApp({ route: "Settings" });

    await app.user.press(await screen.findByRole("link", { name: "About account deletion" }));

    expect(Linking.openURL).toHaveBeenCalledWith(
      `${app.server.url}/legal/account-deletion?lang=en`,
    );
  });
});

describe("the profile", () => {
  it("saves the city", async () => {
    const app = await renderSettings();

    await pressButtons(app, /^City/);
    await app.user.press(await screen.findByRole("radio", { name: "Astana" }));

    expect(await screen.findByRole("button", { name: "City, Astana" })).toBeOnTheScreen();
    expect(app.server.state.profile.cityId).toBe("astana");
  });

  it("saves a pasted name without its stray white space", async () => {
    const app = await renderSettings();

    await saveName(app, " Әйгерім \t Нұр\n");

    await waitFor(() => expect(app.server.state.profile.displayName).toBe("Әйгерім Нұр"));
  });

  it("refuses a name of 41 characters", async () => {
    const app = await renderSettings();

    await saveName(app, "a".repeat(41));

    expect(await screen.findByText("Use at most 40 characters.")).toBeOnTheScreen();
    expect(app.server.getRequests("PATCH /me")).toEqual([]);
  });

  it("keeps the typed name when the save fails", async () => {
    const app = await renderSettings();
    app.server.override("PATCH /me", createErrorResponse(500, "internal_error", "Not saved."));

    await saveName(app, "Aida");

    expect(await screen.findByText("Not saved.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Aida")).toBeOnTheScreen();
  });

  it("saves the privacy toggle", async () => {
    const app = await renderSettings();

    await app.user.press(screen.getByRole("switch", { name: "Show my name in discussions" }));

    await waitFor(() => expect(app.server.state.profile.showNameInPosts).toBe(true));
  });

  it("offers a retry when it fails to load", async () => {
    await renderApp({
      route: "Settings",
      signedIn: true,
      prepare: (server) => server.override("GET /me", { status: 500 }),
    });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it.each([
    ["Blocked authors", "BlockedAuthors"],
    ["Delete account", "DeleteAccount"],
  ])("links to %s", async (label, expectedRoute) => {
    const app = await renderSettings();

    await pressButtons(app, label);

    expect(app.getRoute().name).toBe(expectedRoute);
  });
});

describe("the language", () => {
  async function chooseKazakh(app) {
    await pressButtons(app, /^Language/);
    await app.user.press(screen.getByRole("radio", { name: "Қазақша" }));
  }

  it("changes the screen's text", async () => {
    const app = await renderSettings();

    await chooseKazakh(app);

    expect(await screen.findByText("Құпиялылық")).toBeOnTheScreen();
  });

  it("saves the profile's locale", async () => {
    const app = await renderSettings();

    await chooseKazakh(app);

    await waitFor(() => expect(app.server.state.profile.locale).toBe("kk"));
  });

  it("reaches the profile after a change made offline", async () => {
    const app = await renderSettings();
    await app.setOnline(false);

    await chooseKazakh(app);
    await app.setOnline(true);

    await waitFor(() => expect(app.server.state.profile.locale).toBe("kk"));
  });
});

describe("export", () => {
  it("is requested after the confirmation", async () => {
    const app = await renderSettings();

    await pressButtons(app, /^Export data/, "Send my data");

    expect(
      await screen.findByText("Your data is on its way to aigerim@example.kz"),
    ).toBeOnTheScreen();
    expect(app.server.getRequests("POST /me/export")).toHaveLength(1);
  });

  it("shows a failure in the confirmation", async () => {
    const app = await renderSettings();
    app.server.override("POST /me/export", createErrorResponse(500, "internal_error", "Not sent."));

    await pressButtons(app, /^Export data/, "Send my data");

    expect(await screen.findByText("Not sent.")).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  it("erases the token and the tickets offline", async () => {
    const app = await renderSettings();
    await app.setOnline(false);

    await pressButtons(app, "Sign out", "Yes, sign out");

    await waitFor(async () => expect(await readAllStorage()).not.toMatch(/aigerim|qrPayload/));
    expect(await app.services.tokenStorage.getToken()).toBeNull();
  });

  it("is offered when the session has expired", async () => {
    const app = await renderSettings();

    app.store.dispatch(expireSession());

    expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });
});

describe("local reset", () => {
  async function resetAndRestart() {
    const app = await renderSettings();
    await pressButtons(app, /^Local reset/, "Reset");
    await screen.findByText("Welcome to Sahna");
    return app.restart();
  }

  it("erases the chosen city", async () => {
    const app = await resetAndRestart();

    expect(app.store.getState().settings.cityId).toBeNull();
  });

  it("keeps the session", async () => {
    const app = await resetAndRestart();

    expect(app.store.getState().session.token).not.toBeNull();
  });

  it("writes nothing to the server, although the language changes", async () => {
    const app = await renderSettings({
      language: "ru",
      prepare: (server) => (server.state.profile.locale = "ru"),
    });

    await pressButtons(app, /^Локальный сброс/, "Сбросить");
    await screen.findByText("Welcome to Sahna");
    await waitFor(() =>
      expect(app.queryClient.isFetching() + app.queryClient.isMutating()).toBe(0),
    );

    expect(app.server.getRequests("PATCH /me")).toEqual([]);
  });

  it("warns offline that tickets will be unavailable", async () => {
    const app = await renderSettings();
    await app.setOnline(false);

    await pressButtons(app, /^Local reset/);

    expect(
      screen.getByText(/tickets will be unavailable until the phone is online/),
    ).toBeOnTheScreen();
  });

  it("erases the stored tickets, which come back online", async () => {
    const app = await renderSettings();
    await app.setOnline(false);

    await pressButtons(app, /^Local reset/, "Reset");
    await waitFor(async () => expect(await readAllStorage()).not.toContain("qrPayload"));
    await app.setOnline(true);

    await waitFor(() => expect(app.store.getState().tickets.items).toHaveLength(2));
  });
});
