export { type AppStore, createAppStore } from "./app-store";
export { getMatchTeam, getTeamMatches } from "./selectors";
export {
  StoreProvider,
  useAppActions,
  useAppStore,
  useAppStoreApi,
  useStoreSnapshot,
} from "./store-provider";
