import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FilesAdapter } from "../types";

/** expo-document-picker copies each picked file here under a new name, and never deletes it. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";
const SHARE_DIRECTORY_NAME = "SharedFiles";

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    // A failed cleanup must not block a backup or an import. The next start retries it.
    console.warn(`Deleting ${directory.uri} failed`, error);
  }
}

/** Deletes the cached copies of picked and shared files, which can contain children's names. */
export function deleteCachedFiles(): void {
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
}

export const nativeFiles: FilesAdapter = {
  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // No MIME type filter: providers report CSV, iCalendar and JSON files under many types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      // Some Android providers report no `asset.size`.
      byteCount: file.size,
      readBytes: () => file.bytes().finally(() => deleteCacheDirectory(PICKER_DIRECTORY_NAME)),
    };
  },

  async shareFile({ name, mimeType, text }) {
    // On Android the receiving app can read the file after `shareAsync` resolves, so each copy
    // stays until the next share or the next start.
    deleteCacheDirectory(SHARE_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // Without `anchor`, expo-sharing anchors the iPad popover to the bottom centre of the screen.
    await shareAsync(file.uri, { mimeType });
  },
};
