import {
  buildAppData,
  buildCallUp,
  buildMatch,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import {
  flushPromises,
  returnToForeground,
  startWithFakeServer,
} from "../../test/contract/fake-sync-harness";
import { startDataLayer } from "../../test/contract/sync-harness";
import { FakeNotifications } from "../../test/fakes/fake-notifications";

const REMINDER = { matchId: "match-1", firesAt: "2027-01-15T09:30:00.000Z" };

function startWithReminders(records = {}, permission = "granted") {
  const notifications = Object.assign(new FakeNotifications(), { permission });
  return startWithFakeServer({ settings: { isReminderEnabled: true }, ...records }, notifications);
}

test("schedules a reminder 24 h before the kick-off of a polling match", async () => {
  const { notifications } = await startWithReminders();

  expect(notifications.reminders).toMatchObject([REMINDER]);
});

test.each([
  ["a draft", { matches: [buildMatch()] }, "granted"],
  [
    "a kick-off within 24 h",
    { matches: [buildPollingMatch({ startsAt: "2027-01-09T10:00:00+01:00" })] },
    "granted",
  ],
  ["a coach who has not chosen reminders", { settings: { isReminderEnabled: false } }, "granted"],
  ["a denied permission", {}, "denied"],
])("schedules nothing for %s", async (_, records, permission) => {
  const { notifications } = await startWithReminders(records, permission);

  expect(notifications.reminders).toEqual([]);
});

test("moves the reminder with the match", async () => {
  const { notifications, actions } = await startWithReminders();

  actions.updateMatch("match-1", (match) => ({ ...match, startsAt: "2027-01-30T12:00:00+01:00" }));
  await flushPromises();

  expect(notifications.reminders).toMatchObject([{ firesAt: "2027-01-29T11:00:00.000Z" }]);
});

test.each([
  [
    "publish",
    (actions) =>
      actions.updateMatch("match-1", (match) => ({
        ...match,
        status: "published",
        callUp: buildCallUp(),
      })),
  ],
  ["cancel", (actions) => actions.cancelMatch("match-1")],
  ["delete", (actions) => actions.deleteMatch("match-1")],
  ["deleting all data", (actions) => actions.deleteAllData()],
  ["switching reminders off", (actions) => actions.updateSettings({ isReminderEnabled: false })],
])("cancels the reminder on %s", async (_, applyChange) => {
  const { notifications, actions } = await startWithReminders();

  await applyChange(actions);
  await flushPromises();

  expect(notifications.reminders).toEqual([]);
});

test("schedules the reminders of an imported backup", async () => {
  const { notifications, actions } = await startWithReminders({ matches: [] });

  await actions.replaceData(
    buildAppData({
      teams: [buildTeam()],
      matches: [buildPollingMatch()],
      settings: { isReminderEnabled: true },
    }),
  );
  await flushPromises();

  expect(notifications.reminders).toMatchObject([REMINDER]);
});

test.each([
  ["in the system settings", () => returnToForeground()],
  ["with the reminder switch", (actions) => actions.updateSettings({ isReminderEnabled: true })],
])("schedules once the permission is granted %s", async (_, applyChange) => {
  const { notifications, actions } = await startWithReminders({}, "undetermined");
  notifications.permission = "granted";

  await applyChange(actions);
  await flushPromises();

  expect(notifications.reminders).toMatchObject([REMINDER]);
});

test("does not reschedule for a vote", async () => {
  const { notifications, server, getMatch } = await startWithReminders();
  const replaceReminders = jest.spyOn(notifications, "replaceReminders");

  server.voteAsFamily(getMatch().poll.id, "#7 Player 7", "available");
  await flushPromises();

  expect(replaceReminders).not.toHaveBeenCalled();
});

test("keeps the scheduled reminders when hydration fails", async () => {
  const { notifications, server, storage, stop } = await startWithReminders();
  stop();
  storage.isReadFailing = true;

  await startDataLayer(storage, server.client, notifications);
  await flushPromises();

  expect(notifications.reminders).toMatchObject([REMINDER]);
});
