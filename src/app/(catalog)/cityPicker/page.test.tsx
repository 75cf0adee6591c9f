import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@dev/testing/renderApp";

function findCity(name) {
  return screen.findByRole("radio", { name });
}

describe("first launch", () => {
  it("lists Kazakhstan before the other countries", async () => {
    await renderApp({ cityId: null });
    await findCity("Almaty");

    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "Choose a city",
      "Kazakhstan",
      "Kyrgyzstan",
      "Russia",
    ]);
  });

  it("opens Playbill after a choice", async () => {
    const app = await renderApp({ cityId: null });
    await app.user.press(await findCity("Astana"));

    expect(app.getRoute().name).toBe("Playbill");
  });

  it("keeps the choice across a restart", async () => {
    const app = await renderApp({ cityId: null });
    await app.user.press(await findCity("Astana"));

    const { store } = await app.restart({ offline: true });

    expect(store.getState().settings.cityId).toBe("astana");
  });

  it("offers All cities while offline with nothing cached", async () => {
    const app = await renderApp({ cityId: null, offline: true });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await app.user.press(await findCity(/All cities/));

    expect(app.store.getState().settings.cityId).toBe("all");
  });

  it("loads the cities on retry after a 503", async () => {
    let restoreRoute;
    const { user } = await renderApp({
      cityId: null,
      prepare: (server) => {
        restoreRoute = server.override("GET /cities", { status: 503 });
      },
    });
    await screen.findByText("Sahna is busy right now");

    restoreRoute();
    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(await findCity("Almaty")).toBeOnTheScreen();
  });

  it("filters the cities by the search text", async () => {
    const { user } = await renderApp({ cityId: null });
    await findCity("Almaty");

    await user.paste(screen.getByLabelText("Search cities"), "shym ");

    expect(screen.getAllByRole("radio")).toEqual([await findCity("Shymkent")]);
  });

  it("says when no city matches", async () => {
    const { user } = await renderApp({ cityId: null });
    await findCity("Almaty");

    await user.paste(screen.getByLabelText("Search cities"), "Paris");

    expect(screen.getByText("No city with that name")).toBeOnTheScreen();
  });
});

describe("for the playbill", () => {
  const options = { route: "CityPicker", params: { purpose: "playbill" } };

  it("marks the current city", async () => {
    await renderApp({ ...options, cityId: "astana" });

    expect(await findCity("Astana")).toBeChecked();
  });

  it("saves the choice and returns", async () => {
    const app = await renderApp(options);
    await app.user.press(await findCity("Bishkek"));

    expect(app.store.getState().settings.cityId).toBe("bishkek");
    expect(app.getRoute().name).toBe("Playbill");
  });
});

describe("for a vote", () => {
  const options = {
    route: "CityPicker",
    params: { purpose: "vote" },
    signedIn: true,
    cityId: "all",
  };

  it("sets the profile's city and leaves the playbill's", async () => {
    const app = await renderApp(options);
    await app.user.press(await findCity("Aktau"));

    await waitFor(() => expect(app.getRoute().name).toBe("Playbill"));
    expect(app.server.state.profile.cityId).toBe("aktau");
    expect(app.store.getState().settings.cityId).toBe("all");
  });

  it("stays open and shows why when saving fails", async () => {
    const app = await renderApp(options);
    app.server.override("PATCH /me", {
      status: 400,
      body: { code: "invalid", message: "Unknown city" },
    });

    await app.user.press(await findCity("Aktau"));

    expect(await screen.findByText("Unknown city")).toBeOnTheScreen();
    expect(app.getRoute().name).toBe("CityPicker");
  });
});
