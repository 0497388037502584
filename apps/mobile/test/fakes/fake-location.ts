import type { DevicePosition, LocationAdapter } from "../../src/adapters/geo-types";
import type { PermissionStatus } from "../../src/adapters/types";

export class FakeLocation implements LocationAdapter {
  permission: PermissionStatus = "undetermined";
  /** The coach's answer to the system prompt. */
  promptResult: PermissionStatus = "granted";
  permissionRequestCount = 0;
  areServicesEnabled = true;
  position: DevicePosition = { coordinates: { lat: 54.5742, lng: -1.2349 }, accuracyMeters: 10 };

  constructor(overrides: Partial<FakeLocation> = {}) {
    Object.assign(this, overrides);
  }

  isPermissionDenied = async () => this.permission === "denied";

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    if (this.permission === "undetermined") this.permission = this.promptResult;
    return this.permission === "granted";
  };

  hasServicesEnabled = async () => this.areServicesEnabled;

  getPosition = async () => this.position;
}
