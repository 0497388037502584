import type { FilesAdapter, PickedFile } from "@squadsheet/mobile/src/adapters/types";

function toPickedFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

/** Picks with a file input, and shares by downloading. */
export const stubFiles: FilesAdapter = {
  pickFile() {
    const input = document.createElement("input");
    input.type = "file";
    input.click();
    return new Promise((resolve) => {
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      });
    });
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
