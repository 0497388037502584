import type { AppData } from "@squadsheet/domain";

import { FakeFiles } from "../fakes/fake-files";
import { FakeGeoAssets } from "../fakes/fake-geo-assets";
import { FakeLocation } from "../fakes/fake-location";
import { FakeNotifications } from "../fakes/fake-notifications";
import { FakeShare } from "../fakes/fake-share";
import { FakeStorage } from "../fakes/fake-storage";
import { nodeCrypto } from "../fakes/node-crypto";
import { StubDateTimePicker } from "../fakes/stub-date-time-picker";

export function createTestAdapters(data?: AppData) {
  return {
    storage: new FakeStorage(data),
    crypto: nodeCrypto,
    share: new FakeShare(),
    files: new FakeFiles(),
    notifications: new FakeNotifications(),
    DateTimePicker: StubDateTimePicker,
    geoAssets: new FakeGeoAssets(),
    location: new FakeLocation(),
    NativeMap: null,
  };
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
