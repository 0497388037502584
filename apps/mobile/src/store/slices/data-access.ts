import type { AppData } from "@squadsheet/domain";

/** What a slice's actions read and write through. */
export interface DataAccess {
  getData: () => AppData;
  /** Applies `changes` and stores them, with the poll operations that they imply, in one batch. */
  commit: (changes: Partial<AppData>) => void;
}
