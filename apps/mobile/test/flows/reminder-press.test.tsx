import {
  buildCallUpDraft,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import { FakeNotifications } from "../fakes/fake-notifications";
import { act, fillField, navigateBack, pressButton, renderApp, screen } from "../harness";

async function renderWithReminder(options = {}) {
  const callUpDraft = buildCallUpDraft({ selectedPlayerIds: ["player-1"] });
  const { notifications } = await renderApp({
    teams: [buildTeam()],
    venues: [buildVenue()],
    matches: [buildPollingMatch({ venueId: "venue-1", callUpDraft })],
    ...options,
  });
  return { pressReminder: () => act(async () => notifications.pressReminder("match-1")) };
}

test("opens the match", async () => {
  const { pressReminder } = await renderWithReminder();

  await pressReminder();

  expect(screen).toHavePathname("/matches/match-1");
});

test("opens the match when it launches the app", async () => {
  const notifications = new FakeNotifications();
  notifications.pressReminder("match-1");

  await renderWithReminder({ adapters: { notifications } });

  expect(screen).toHavePathname("/matches/match-1");
});

test("leads back to the tab that was open", async () => {
  const { pressReminder } = await renderWithReminder({ url: "/settings" });
  await pressReminder();

  await navigateBack();

  expect(screen).toHavePathname("/settings");
});

test("leaves no builder below a match that is then published", async () => {
  const { pressReminder } = await renderWithReminder({ url: "/matches/match-1/call-up" });
  await pressReminder();
  await pressButton("Build call-up");
  await pressButton("Preview");
  await pressButton("Publish and share");

  await navigateBack();

  expect(screen).toHavePathname("/");
});

test.each([
  ["Keep editing", "/matches/new"],
  ["Discard", "/matches/match-1"],
])('asks about unsaved input and follows "%s"', async (choice, expectedPathname) => {
  const { pressReminder } = await renderWithReminder({ url: "/matches/new" });
  await fillField("Opponent", "Northgate");
  await pressReminder();

  await pressButton(choice);

  expect(screen).toHavePathname(expectedPathname);
});

test("asks about two unsaved forms one after the other", async () => {
  const { pressReminder } = await renderWithReminder({ url: "/teams/team-1" });
  await fillField("Category", "Under 12");
  await pressButton("Add player");
  await fillField("Player name", "Mateo R.");
  await pressReminder();

  await pressButton("Discard");
  await pressButton("Discard");

  expect(screen).toHavePathname("/matches/match-1");
});
