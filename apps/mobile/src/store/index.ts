export { type AppStore, createAppStore } from "./app-store";
export { getMatchTeam, getTeamMatches, pickAppData } from "./selectors";
export { StoreProvider, useAppActions, useAppStore, useAppStoreApi } from "./store-provider";
