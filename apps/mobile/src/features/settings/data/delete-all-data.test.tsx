import {
  buildAppData,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import { pressButton, renderApp, screen } from "../../../../test/harness";

async function openConfirmation() {
  const app = await renderApp({
    url: "/settings",
    teams: [buildTeam()],
    matches: [buildPollingMatch()],
    venues: [buildVenue()],
    settings: { messageFormat: "plain" },
  });
  await pressButton("Delete all data");
  return app;
}

test("removes every record and resets the settings", async () => {
  const { storage } = await openConfirmation();

  await pressButton("Delete everything");

  expect(await storage.readData()).toEqual(buildAppData());
});

test("deletes the polls from the server", async () => {
  const { server } = await openConfirmation();

  await pressButton("Delete everything");

  expect(server.listPolls()).toEqual([]);
});

test("keeps the data when the coach cancels", async () => {
  const { storage } = await openConfirmation();

  await pressButton("Cancel");

  expect((await storage.readData()).teams).toHaveProperty("team-1");
});

test("reports a failed write and keeps the data and its polls", async () => {
  const { server, storage } = await openConfirmation();
  storage.isWriteFailing = true;

  await pressButton("Delete everything");

  expect(await screen.findByText("Your data could not be deleted")).toBeOnTheScreen();
  expect((await storage.readData()).teams).toHaveProperty("team-1");
  expect(server.listPolls()).toHaveLength(1);
});
