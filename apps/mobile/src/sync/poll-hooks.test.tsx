import {
  buildAppData,
  buildMatch,
  buildPoll,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { FakeNotifications } from "../../test/fakes/fake-notifications";
import { FakePollServer } from "../../test/fakes/fake-poll-server";
import { FakeStorage } from "../../test/fakes/fake-storage";
import { nodeCrypto } from "../../test/fakes/node-crypto";
import { AdaptersContext } from "../adapters/context";
import { createAppStore, StoreProvider, useAppActions, useAppStore } from "../store";
import {
  useClosePoll,
  useOperationRefusal,
  usePollLink,
  usePollSync,
  useStartPoll,
} from "./poll-hooks";
import { SyncProvider } from "./sync-provider";

const POLL_ID = buildPoll().id;

jest.useFakeTimers();

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderSyncHook(useHook, match = buildPollingMatch()) {
  const data = buildAppData({ teams: [buildTeam()], matches: [match] });
  const server = new FakePollServer();
  server.seedPolls(data);
  const store = createAppStore(new FakeStorage(data));
  const adapters = { crypto: nodeCrypto, notifications: new FakeNotifications() };
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <StoreProvider store={store}>
          <SyncProvider client={server.client}>{children}</SyncProvider>
        </StoreProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
  const { result } = renderHook(useHook, { wrapper });
  await advanceTime();
  return { result, server, store };
}

test("does not render the hooks' caller again for another player's vote", async () => {
  const useEveryHook = jest.fn(function useHooks() {
    useStartPoll();
    useClosePoll();
    usePollSync("match-1");
    useOperationRefusal();
    useAppActions();
    useAppStore((state) => state.pendingOperations);
    useAppStore((state) => state.matches["match-1"]?.replies["player-1"]);
  });
  const { server } = await renderSyncHook(useEveryHook);
  await act(async () => server.voteAsFamily(POLL_ID, "#1 Player 1", "available"));
  useEveryHook.mockClear();

  await act(async () => server.voteAsFamily(POLL_ID, "#7 Player 7", "available"));
  await advanceTime(30_000);

  expect(useEveryHook).not.toHaveBeenCalled();
});

test("reports isStarting until the upload ends", async () => {
  const { result, server } = await renderSyncHook(useStartPoll, buildMatch());
  server.isTimingOut = true;

  act(() => void result.current.startPoll("match-1"));
  const wasStarting = result.current.isStarting;
  await advanceTime(10_000);

  expect([wasStarting, result.current.isStarting]).toEqual([true, false]);
});

test("resolves a refresh to false while offline", async () => {
  const { result, server } = await renderSyncHook(() => usePollSync("match-1"));
  await act(async () => server.setOffline(true));

  expect(await act(() => result.current.refreshVotes())).toBe(false);
});

test("follows the device's network state", async () => {
  const { result } = await renderSyncHook(() => usePollSync("match-1"));
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  const connections = [];

  for (const isConnected of [false, true]) {
    await act(async () => emitNetworkState({ isConnected }));
    connections.push(result.current.connection);
  }

  expect(connections).toEqual(["offline", "live"]);
});

test("refetches when the app becomes active", async () => {
  const { server, store } = await renderSyncHook(useAppActions);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState("background");
  server.isDroppingEvents = true;
  server.voteAsFamily(POLL_ID, "#7 Player 7", "available");

  emitAppState("active");
  await advanceTime();

  expect(Object.keys(store.getState().matches["match-1"].replies)).toEqual(["player-7"]);
});

test("returns the family page's link", async () => {
  const { result } = await renderSyncHook(() => usePollLink(POLL_ID));

  expect(result.current).toBe("https://polls.example/p/a1B2c3D4e5F6g7H8i9J0kL");
});

test("exposes a refusal until it is dismissed", async () => {
  const { result, server, store } = await renderSyncHook(useOperationRefusal);
  server.failureStatus = 403;
  store.getState().actions.cancelMatch("match-1");
  await advanceTime();
  const { refusal, dismissRefusal } = result.current;

  act(dismissRefusal);

  expect([refusal, result.current.refusal]).toEqual([
    { kind: "close", matchId: "match-1" },
    undefined,
  ]);
});
