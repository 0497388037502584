import type { LocationAdapter } from "@squadsheet/mobile/src/adapters/geo-types";

import { getPreviewOption } from "../preview-options";

/** One of "denied", "disabled", "timeout" and "approximate". */
const failure = getPreviewOption("location");

let isDenied = false;

export const stubLocation: LocationAdapter = {
  isPermissionDenied: async () => isDenied,
  async requestPermission() {
    isDenied = failure === "denied";
    return !isDenied;
  },
  hasServicesEnabled: async () => failure !== "disabled",
  async getPosition() {
    if (failure === "timeout") await new Promise(() => {});
    return {
      coordinates: { lat: 53.9576, lng: -1.0827 },
      accuracyMeters: failure === "approximate" ? 3000 : 10,
    };
  },
};
