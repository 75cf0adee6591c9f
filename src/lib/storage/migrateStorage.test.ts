import { migrateStorage } from "./migrateStorage";

it("runs only the migrations added since the last start", async () => {
  const first = { version: 1, migrate: jest.fn() };
  const second = { version: 2, migrate: jest.fn() };

  await migrateStorage([first]);
  await migrateStorage([first, second]);

  expect(first.migrate).toHaveBeenCalledTimes(1);
  expect(second.migrate).toHaveBeenCalledTimes(1);
});

it("repeats a failed migration on the next start", async () => {
  const migration = {
    version: 1,
    migrate: jest.fn().mockRejectedValueOnce(new Error("Disk full")),
  };

  await expect(migrateStorage([migration])).rejects.toThrow("Disk full");
  await migrateStorage([migration]);

  expect(migration.migrate).toHaveBeenCalledTimes(2);
});
