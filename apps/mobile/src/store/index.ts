export { type AppStore, createAppStore } from "./app-store";
export { getMatchTeam } from "./selectors";
export { StoreProvider, useAppActions, useAppStore, useAppStoreApi } from "./store-provider";
