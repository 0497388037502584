import type { ComponentType } from "react";

import type { GeoAssetsAdapter, LocationAdapter, MapProps } from "./geo-types";

/** The subset of AsyncStorage that persistence uses. */
export interface StorageAdapter {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface CryptoAdapter {
  createUuid(): string;
  /** Returns `byteCount` secure random bytes as lower-case hex. */
  createRandomHex(byteCount: number): string;
  /** Returns the hex SHA-256 of `text`. */
  computeSha256(text: string): Promise<string>;
}

export interface ShareAdapter {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FilesAdapter {
  /** Resolves to null when the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Reminder {
  matchId: string;
  title: string;
  body: string;
  /** RFC 3339 instant. */
  firesAt: string;
}

export interface NotificationsAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToReminderPress(listener: (matchId: string) => void): () => void;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** A wall-clock value with no zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that has no implementation off the phone. The entry point passes it to `AppRoot`. */
export interface Adapters {
  storage: StorageAdapter;
  crypto: CryptoAdapter;
  share: ShareAdapter;
  files: FilesAdapter;
  notifications: NotificationsAdapter;
  /** Open while mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  geoAssets: GeoAssetsAdapter;
  location: LocationAdapter;
  /** Null on a platform where the app draws the tiles itself. */
  NativeMap: ComponentType<MapProps> | null;
}
