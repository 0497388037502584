import type { ShareAdapter } from "@squadsheet/mobile/src/adapters/types";

/** Shows the shared text in a browser dialog, which Escape or a click outside closes. */
export const stubShare: ShareAdapter = {
  shareText(text) {
    const dialog = document.body.appendChild(document.createElement("dialog"));
    dialog.textContent = text;
    dialog.ariaLabel = "Share sheet";
    dialog.setAttribute("closedby", "any");
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener("close", () => {
        dialog.remove();
        resolve();
      });
    });
  },
};
