import { buildAppData, buildMatch, buildTeam } from "@squadsheet/domain/factories";

import { FakeStorage } from "../../test/fakes/fake-storage";
import { advanceTime, pressButton, renderApp, screen } from "../../test/harness";

function createStorage(faults = {}) {
  const matches = [buildMatch(), buildMatch({ id: "match-2", opponent: "Northgate" })];
  return Object.assign(new FakeStorage(buildAppData({ teams: [buildTeam()], matches })), faults);
}

test("shows no screen before slow storage has answered", async () => {
  await renderApp({ adapters: { storage: createStorage({ latencyMs: 500 }) } });

  expect(screen.queryByRole("heading", { name: "Matches" })).toBeNull();
});

test("shows the stored matches once slow storage has answered", async () => {
  await renderApp({ adapters: { storage: createStorage({ latencyMs: 500 }) } });

  await advanceTime(2000);

  expect(screen.getByText("vs Rivals FC")).toBeOnTheScreen();
});

test("reports a failed read", async () => {
  await renderApp({ adapters: { storage: createStorage({ isReadFailing: true }) } });

  expect(screen.getByText("Your data could not be loaded")).toBeOnTheScreen();
});

test("loads the data when a failed read is retried", async () => {
  const { storage } = await renderApp({
    adapters: { storage: createStorage({ isReadFailing: true }) },
  });
  storage.isReadFailing = false;

  await pressButton("Retry");

  expect(screen.getByText("vs Rivals FC")).toBeOnTheScreen();
});

test("reports a corrupt record", async () => {
  const storage = createStorage();
  storage.corruptRecord("match-2");

  await renderApp({ adapters: { storage } });

  expect(screen.getByText("1 saved item could not be read")).toBeOnTheScreen();
});

test("asks for an app update when the data has a newer format version", async () => {
  const storage = createStorage();
  storage.markRecordAsNewer("match-2");

  await renderApp({ adapters: { storage } });

  expect(screen.getByText("Update Squadsheet")).toBeOnTheScreen();
});

test("reports a failed write", async () => {
  await renderApp({
    url: "/matches/match-1",
    adapters: { storage: createStorage({ isWriteFailing: true }) },
  });

  await pressButton("Start availability poll");

  expect(screen.getByText("Your latest changes are not saved yet")).toBeOnTheScreen();
});
