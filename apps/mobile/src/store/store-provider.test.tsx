import { buildTeam } from "@squadsheet/domain/factories";
import { act, renderHook } from "@testing-library/react-native";

import { FakeStorage } from "../../test/fakes/fake-storage";
import { createAppStore } from "./app-store";
import { StoreProvider, useAppStore } from "./store-provider";

jest.useFakeTimers();

async function renderState(storage) {
  const store = createAppStore(storage);
  const wrapper = ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>;
  const { result } = renderHook(() => useAppStore((state) => state), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return result;
}

test("hydrates on mount", async () => {
  const state = await renderState(new FakeStorage());

  expect(state.current.hydration).toBe("ready");
});

test("retries a failed write until it succeeds", async () => {
  const storage = new FakeStorage();
  const state = await renderState(storage);
  storage.isWriteFailing = true;
  await act(async () => state.current.actions.saveTeam(buildTeam()));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  storage.isWriteFailing = false;
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect((await storage.readData()).teams).toEqual({ "team-1": buildTeam() });
  expect(state.current.hasWriteFailed).toBe(false);
});
