import type { Match } from "./match";
import type { PendingOperation } from "./poll";
import type { Settings } from "./settings";
import type { Team } from "./team";
import type { Venue } from "./venue";

/** Everything that the phone stores. Each map is keyed by its records' ids. */
export interface AppData {
  teams: Record<string, Team>;
  matches: Record<string, Match>;
  venues: Record<string, Venue>;
  settings: Settings;
  /** Keyed by poll id: a poll has at most one pending operation. */
  pendingOperations: Record<string, PendingOperation>;
}
