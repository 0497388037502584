import type { AppData } from "@squadsheet/domain";
import { buildAppData, buildPollingMatch, buildTeam } from "@squadsheet/domain/factories";
import { focusManager, onlineManager } from "@tanstack/react-query";

import type { FakeNotifications } from "../fakes/fake-notifications";
import { FakePollServer } from "../fakes/fake-poll-server";
import { FakeStorage } from "../fakes/fake-storage";
import { startDataLayer } from "./sync-harness";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00.000Z") });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

/** Runs every promise callback that waits for no timer. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

export async function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await flushPromises();
}

/** Starts sync on a fake server that knows the stored polls. The default is one polling match. */
export async function startWithFakeServer(
  records: Parameters<typeof buildAppData>[0] = {},
  notifications?: FakeNotifications,
) {
  const data: AppData = buildAppData({
    teams: [buildTeam()],
    matches: [buildPollingMatch()],
    ...records,
  });
  const server = new FakePollServer();
  server.seedPolls(data);
  const app = await startDataLayer(new FakeStorage(data), server.client, notifications);
  await flushPromises();
  return { ...app, server };
}
