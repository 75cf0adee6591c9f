import { screen } from "@testing-library/react-native";
import { renderApp } from "@dev/testing/renderApp";

const showRoute = { name: "Show", params: { showId: "kyz-zhibek" } };

it("opens a show link over the tabs on a cold start", async () => {
  const app = await renderApp({ link: "/playbill/kyz-zhibek" });
  expect(app.getRoute()).toEqual(showRoute);

  await app.goBack();

  expect(app.getRoute().name).toBe("Playbill");
});

it("opens a show link on first launch", async () => {
  const app = await renderApp({ cityId: null, link: "/playbill/kyz-zhibek" });

  expect(app.getRoute()).toEqual(showRoute);
});

it.each(["/playbill/kyz-zhibek/", "/playbill/kyz-zhibek?utm_source=instagram"])(
  "opens %s while the app is running",
  async (path) => {
    const app = await renderApp({ route: "Cabinet" });
    await app.openLink(path);

    expect(app.getRoute()).toMatchObject(showRoute);
  },
);

it.each(["/about", "/playbill/", "/playbill/a/b"])(
  "opens Playbill for the unknown path %s",
  async (path) => {
    const app = await renderApp({ route: "SignIn" });
    await app.openLink(path);

    expect(app.getRoute().name).toBe("Playbill");
  },
);

it("starts on Playbill for a link with malformed percent-encoding", async () => {
  const app = await renderApp({ link: "/playbill/%E0%A4%A" });

  expect(app.getRoute().name).toBe("Playbill");
});

it("lets a long header title wrap", async () => {
  await renderApp({ route: "BlockedAuthors", language: "ru" });

  expect(screen.getByText("Заблокированные авторы")).toHaveProp("numberOfLines", 2);
});
