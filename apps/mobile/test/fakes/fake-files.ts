import { Buffer } from "node:buffer";

import type { FilesAdapter, PickedFile, SharedFile } from "../../src/adapters/types";

export class FakeFiles implements FilesAdapter {
  readonly sharedFiles: SharedFile[] = [];
  /** What the picker returns. Null is a dismissed picker. */
  pickedFile: PickedFile | null = null;

  pickFile = async () => this.pickedFile;

  shareFile = async (file: SharedFile) => {
    this.sharedFiles.push(file);
  };

  setPickedFile(name: string, content: string | Uint8Array) {
    const bytes = Uint8Array.from(Buffer.from(content));
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }
}
