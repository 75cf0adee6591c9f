import { act, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@dev/testing/renderApp";
import { waitForQueryPersistence } from "@dev/testing/waitForQueryPersistence";
import { readJson, storageKeys, writeJson } from "@/lib/storage/storage";
import { setLanguage } from "@/store/settingsSlice";
import { PERSIST_PRIVATE } from "./queryClient";

const SIX_WEEKS_MS = 42 * 24 * 60 * 60 * 1000;
const cityPicker = { route: "CityPicker", params: { purpose: "playbill" } };

async function renderCachedCities() {
  const app = await renderApp(cityPicker);
  await screen.findByText("Astana");
  await waitForQueryPersistence(app.queryClient);
  return app;
}

it("shows six-week-old data on an offline cold start", async () => {
  const app = await renderCachedCities();
  const storedClient = await readJson(storageKeys.queryCache);
  await writeJson(storageKeys.queryCache, {
    ...storedClient,
    timestamp: Date.now() - SIX_WEEKS_MS,
  });

  await app.restart({ ...cityPicker, offline: true });

  expect(screen.getByText("Astana")).toBeOnTheScreen();
  expect(screen.getByText(/^You're offline · Last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
});

it("keeps the data and says so when a refetch fails", async () => {
  const app = await renderCachedCities();
  app.server.override("GET /cities", { status: 500 });

  await app.restart(cityPicker);

  expect(await screen.findByText(/^Couldn't refresh Last updated/)).toBeOnTheScreen();
  expect(screen.getByText("Astana")).toBeOnTheScreen();
});

it("keeps the time of the last update on one line with its label", async () => {
  const app = await renderCachedCities();
  app.server.override("GET /cities", { status: 500 });

  await app.restart(cityPicker);

  expect(
    await screen.findByText(/\nLast updated\u00A0\d\d:\d\d$/, { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

it("refetches in the new language after a language change", async () => {
  const { store, server } = await renderCachedCities();

  act(() => void store.dispatch(setLanguage("kk")));

  await waitFor(() =>
    expect(server.getRequests("GET /cities").at(-1).headers["accept-language"]).toBe("kk"),
  );
});

it("keeps the cached data after an offline language change", async () => {
  const app = await renderCachedCities();
  await app.setOnline(false);

  await act(async () => app.store.dispatch(setLanguage("ru")));

  expect(screen.getByText("Все города")).toBeOnTheScreen();
  expect(screen.getByText("Astana")).toBeOnTheScreen();
});

it("starts when the stored cache is corrupt", async () => {
  await renderApp({ ...cityPicker, prepare: () => writeJson(storageKeys.queryCache, "corrupt") });

  expect(await screen.findByText("Astana")).toBeOnTheScreen();
});

it("omits the private query that would exceed Android's 2 MB value limit", async () => {
  const { queryClient } = await renderCachedCities();
  const megabyteOfText = "қ".repeat(500_000);

  for (const name of ["first", "second"]) {
    await queryClient.fetchQuery({
      queryKey: [name],
      queryFn: () => megabyteOfText,
      ...PERSIST_PRIVATE,
    });
  }
  await queryClient.fetchQuery({ queryKey: ["last"], queryFn: () => "small", ...PERSIST_PRIVATE });

  await waitFor(async () => {
    const { queries } = (await readJson(storageKeys.queryCache)).clientState;
    expect(queries.at(-1).queryKey).toEqual(["last"]);
  });
  const storedJson = JSON.stringify(await readJson(storageKeys.queryCache));
  expect(Buffer.byteLength(storedJson)).toBeLessThan(2_000_000);
  expect(storedJson.includes("Astana")).toBe(true);
});
