import type { AppData } from "@squadsheet/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { StorageAdapter } from "../adapters/types";
import { pickAppData } from "./selectors";
import { createMatchSlice, type MatchActions } from "./slices/match-slice";
import { createPollSlice, type PollActions } from "./slices/poll-slice";
import { createSettingsSlice, type SettingsActions } from "./slices/settings-slice";
import {
  createStorageSlice,
  EMPTY_DATA,
  type StorageActions,
  type StorageStatus,
} from "./slices/storage-slice";
import { createTeamSlice, type TeamActions } from "./slices/team-slice";
import { createVenueSlice, type VenueActions } from "./slices/venue-slice";

export type AppActions = StorageActions &
  TeamActions &
  MatchActions &
  VenueActions &
  SettingsActions &
  PollActions;

export interface AppState extends AppData, StorageStatus {
  actions: AppActions;
}

/** Has no `setState`, because a change that bypasses the actions is never stored. */
export type AppStore = Omit<StoreApi<AppState>, "setState">;

export function createAppStore(storage: StorageAdapter): AppStore {
  return createStore<AppState>((setState, getState) => {
    const getData = (): AppData => pickAppData(getState());
    const { commit, ...storageActions } = createStorageSlice(storage, getData, setState);
    const dataAccess = { getData, commit };
    return {
      ...EMPTY_DATA,
      hydration: "loading",
      unreadableRecordCount: 0,
      hasWriteFailed: false,
      actions: {
        ...storageActions,
        ...createTeamSlice(dataAccess),
        ...createMatchSlice(dataAccess),
        ...createVenueSlice(dataAccess),
        ...createSettingsSlice(dataAccess),
        ...createPollSlice(dataAccess),
      },
    };
  });
}
