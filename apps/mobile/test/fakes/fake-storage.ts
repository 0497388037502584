import { Buffer } from "node:buffer";

import type { AppData } from "@squadsheet/domain";

import type { StorageAdapter } from "../../src/adapters/types";
import { readStoredData } from "../../src/store/persistence/read-stored-data";
import { listRecordChanges } from "../../src/store/persistence/record-changes";
import { encodeGeneration } from "../../src/store/persistence/record-codec";

/** Android cannot read a larger value. */
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** An in-memory AsyncStorage whose `multiSet` is a transaction, as on Android. */
export class FakeStorage implements StorageAdapter {
  readonly values: Map<string, string>;
  /** The keys of each successful `multiSet`. */
  readonly writtenBatches: string[][] = [];
  latencyMs = 0;
  isReadFailing = false;
  isWriteFailing = false;

  /** Starts with `data` stored, as an earlier run of the app would have left it. */
  constructor(data?: AppData) {
    this.values = new Map(data ? encodeGeneration(1, listRecordChanges({}, data)) : []);
  }

  async getAllKeys() {
    await this.simulateAccess("isReadFailing");
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    await this.simulateAccess("isReadFailing");
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    await this.simulateAccess("isWriteFailing");
    for (const [key, value] of entries) {
      if (Buffer.byteLength(value) > MAX_VALUE_BYTE_COUNT) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`);
      }
    }
    for (const [key, value] of entries) this.values.set(key, value);
    this.writtenBatches.push(entries.map(([key]) => key));
  }

  async multiRemove(keys: readonly string[]) {
    await this.simulateAccess("isWriteFailing");
    for (const key of keys) this.values.delete(key);
  }

  /** Returns what a restart would load. */
  async readData() {
    return (await readStoredData(this)).data;
  }

  /** `recordId` is a team, match, venue or poll id, or "settings". Returns the record's key. */
  corruptRecord(recordId: string, value = '{"formatVersion":1,"rec') {
    const key = [...this.values.keys()].find((storedKey) =>
      storedKey.split("/").includes(recordId),
    );
    if (!key) throw new Error(`No stored key has the recordId "${recordId}"`);
    this.values.set(key, value);
    return key;
  }

  /** Makes a record look as if a later app version wrote it. */
  markRecordAsNewer(recordId: string) {
    this.corruptRecord(recordId, '{"formatVersion":999,"record":{}}');
  }

  private async simulateAccess(failureFlag: "isReadFailing" | "isWriteFailing") {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (this[failureFlag]) throw new Error(`FakeStorage.${failureFlag} is set`);
  }
}
