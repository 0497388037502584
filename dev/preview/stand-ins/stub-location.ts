import type { LocationAdapter } from "@squadsheet/mobile/src/adapters/geo-types";

import { getPreviewOption } from "../preview-options";

/** One of "denied", "disabled", "timeout" and "approximate". */
const failure = getPreviewOption("location");

export const stubLocation: LocationAdapter = {
  isPermissionDenied: async () => failure === "denied",
  requestPermission: async () => failure !== "denied",
  hasServicesEnabled: async () => failure !== "disabled",
  async getPosition() {
    if (failure === "timeout") await new Promise(() => {});
    return {
      coordinates: { lat: 53.9576, lng: -1.0827 },
      accuracyMeters: failure === "approximate" ? 3000 : 10,
    };
  },
};
