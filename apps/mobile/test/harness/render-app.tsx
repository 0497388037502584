import path from "node:path";

import { buildAppData } from "@squadsheet/domain/factories";
import type { PollClient } from "@squadsheet/poll-client";
import { act, renderRouter, screen } from "expo-router/testing-library";

import { AppProviders } from "../../src/shell/app-providers";
import { FakePollServer } from "../fakes/fake-poll-server";
import { createTestAdapters, type TestAdapters } from "./test-adapters";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");

/** A Friday, eight days before the factories' match. */
const DEFAULT_NOW = new Date("2027-01-08T12:00:00Z");

type RenderOptions = Parameters<typeof buildAppData>[0] & {
  url?: string;
  now?: Date;
  adapters?: Partial<TestAdapters>;
  server?: FakePollServer;
  /** Replaces the client of `server`, for a test against the real server under real timers. */
  pollClient?: PollClient;
};

function createSeededServer(data) {
  const server = new FakePollServer();
  server.seedPolls(data);
  return server;
}

/** Renders the real routes at `url` under fake timers, with the given records already stored. */
export async function renderApp(options: RenderOptions = {}) {
  const data = buildAppData(options);
  const {
    url = "/",
    now = DEFAULT_NOW,
    server = createSeededServer(data),
    pollClient = server.client,
  } = options;
  const adapters = { ...createTestAdapters(data), ...options.adapters };

  jest.useFakeTimers({ now });
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} pollClient={pollClient}>
        {children}
      </AppProviders>
    ),
  });
  if (options.pollClient) jest.useRealTimers();
  else await act(() => jest.advanceTimersByTimeAsync(0));

  return {
    ...adapters,
    server,
    /** Quits the app, then starts it at `restartUrl` on the same storage and server. */
    restart(restartUrl = url) {
      screen.unmount();
      return renderApp({
        url: restartUrl,
        now: new Date(),
        adapters,
        server,
        pollClient: options.pollClient,
      });
    },
  };
}
