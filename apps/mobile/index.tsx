import { createPollClient } from "@squadsheet/poll-client";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { nativeAdapters } from "./src/adapters/native";
import { deleteCachedFiles } from "./src/adapters/native/files";
import { getApiUrl } from "./src/shell/api-url";
import { AppRoot } from "./src/shell/app-root";

const pollClient = createPollClient(getApiUrl());

function App(): ReactElement {
  return <AppRoot adapters={nativeAdapters} pollClient={pollClient} />;
}

deleteCachedFiles();
registerRootComponent(App);
