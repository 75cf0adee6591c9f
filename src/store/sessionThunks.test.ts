import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { createToken } from "@dev/apiServer/fixtures/auth";
import { createProfile } from "@dev/apiServer/fixtures/profile";
import { createSupportThread } from "@dev/apiServer/fixtures/support";
import { completeSignIn } from "@dev/testing/completeSignIn";
import { renderApp } from "@dev/testing/renderApp";
import { waitForQueryPersistence } from "@dev/testing/waitForQueryPersistence";
import { getProfileOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { getPrivateKey, readJson, writeJson } from "@/lib/storage/storage";
import { selectSeatIds, setSelectedSeatIds } from "./seatSelectionSlice";
import { signOut } from "./sessionThunks";

const privateKey = getPrivateKey("user-aigerim", "example.v1");

async function renderSignedInApp(options = {}) {
  const app = await renderApp({
    signedIn: true,
    prepare: () => writeJson(privateKey, "private"),
    ...options,
  });
  await waitFor(() =>
    expect(app.queryClient.getQueryData(getProfileOptions().queryKey)).toBeDefined(),
  );
  await waitForQueryPersistence(app.queryClient);
  return app;
}

async function expireSessionOnServer({ server, queryClient }) {
  const restoreRoute = server.override("GET /me", { status: 401 });
  await act(() => queryClient.invalidateQueries());
  restoreRoute();
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it("erases the token and all private data on an offline sign-out", async () => {
  const app = await renderSignedInApp();
  await app.setOnline(false);

  await act(() => app.store.dispatch(signOut()));
  await waitForQueryPersistence(app.queryClient);

  expect(await app.services.tokenStorage.getToken()).toBeNull();
  expect(await readAllStorage()).not.toContain("aigerim");
});

it("keeps the catalog cached after sign-out", async () => {
  const cityPicker = { route: "CityPicker", params: { purpose: "playbill" } };
  const app = await renderSignedInApp(cityPicker);
  await screen.findByText("Astana");

  await act(() => app.store.dispatch(signOut()));
  await app.restart({ ...cityPicker, offline: true });

  expect(screen.getByText("Astana")).toBeOnTheScreen();
});

it("ends the server's session on sign-out", async () => {
  const { store, server } = await renderSignedInApp();
  const { token } = store.getState().session;

  await act(() => store.dispatch(signOut()));

  await waitFor(() =>
    expect(server.getRequests("POST /auth/sign-out")).toMatchObject([
      { headers: { authorization: `Bearer ${token}` } },
    ]),
  );
});

it("keeps the user id and stored data after a 401", async () => {
  const app = await renderSignedInApp();
  await expireSessionOnServer(app);

  expect(app.store.getState().session).toEqual({ userId: "user-aigerim", token: null });
  expect(await readJson(privateKey)).toBe("private");
});

it("never writes the token into the query cache", async () => {
  const app = await renderSignedInApp();
  const { token } = app.store.getState().session;
  await expireSessionOnServer(app);
  await app.navigate("CityPicker", { purpose: "playbill" });
  await screen.findByText("Astana");
  await waitForQueryPersistence(app.queryClient);

  expect(await AsyncStorage.getItem("sahna.queryCache.v1")).not.toContain(token);
});

it("starts with an expired session when the token's expiry has passed", async () => {
  const { store } = await renderApp({
    signedIn: true,
    prepare: (_server, { tokenStorage }) =>
      tokenStorage.setToken(createToken("user-aigerim", Date.now() - 5000)),
  });

  expect(store.getState().session).toEqual({ userId: "user-aigerim", token: null });
});

it("erases the previous viewer's data when another viewer signs in", async () => {
  const app = await renderSignedInApp();
  await expireSessionOnServer(app);
  app.server.state.profile = createProfile({ userId: "user-daniyar" });

  await app.navigate("SignIn");
  await completeSignIn(app);

  expect(await readAllStorage()).not.toContain("user-aigerim");
});

it("does not show the previous viewer's open support thread to the next viewer", async () => {
  const thread = createSupportThread();
  const app = await renderSignedInApp({
    route: "SupportThreads",
    prepare: (server) => server.state.supportThreads.push(thread),
  });
  await screen.findByText(new RegExp(thread.messages[0].text.slice(0, 20)));
  await app.navigate("SupportThread", { threadId: thread.id });
  await expireSessionOnServer(app);
  app.server.state.profile = createProfile({ userId: "user-daniyar" });
  app.server.state.supportThreads = [];

  await app.navigate("SignIn");
  await completeSignIn(app);
  await waitFor(() => expect(app.getRoute().name).toBe("SupportThread"));

  expect(screen.queryByText(thread.messages[0].text)).not.toBeOnTheScreen();
});

it("clears the selected seats on sign-out", async () => {
  const { store } = await renderSignedInApp();
  act(() => void store.dispatch(setSelectedSeatIds({ performanceId: "p1", seatIds: ["s1"] })));

  await act(() => store.dispatch(signOut()));

  expect(selectSeatIds(store.getState(), "p1")).toEqual([]);
});

it("gives a profile without a city the one chosen on the phone", async () => {
  const { server } = await renderApp({
    signedIn: true,
    cityId: "astana",
    prepare: ({ state }) => {
      state.profile.cityId = null;
    },
  });

  await waitFor(() => expect(server.state.profile.cityId).toBe("astana"));
});
