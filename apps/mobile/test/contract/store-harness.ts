import { buildAppData, buildTeam } from "@squadsheet/domain/factories";

import { createAppStore } from "../../src/store/app-store";
import { FakeStorage } from "../fakes/fake-storage";

export async function hydrateStore(storage: FakeStorage) {
  const { getState } = createAppStore(storage);
  const { actions } = getState();
  await actions.hydrate();
  return { getState, actions, storage };
}

/** The stored data has the factory's team unless `records` names other teams. */
export function createStoreWith(records: Parameters<typeof buildAppData>[0] = {}) {
  return hydrateStore(new FakeStorage(buildAppData({ teams: [buildTeam()], ...records })));
}
