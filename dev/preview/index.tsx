import "@expo/metro-runtime";
import "./preview.css";
import { getApiUrl } from "@squadsheet/mobile/src/shell/api-url";
import { AppRoot } from "@squadsheet/mobile/src/shell/app-root";
import { createPollClient } from "@squadsheet/poll-client";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";

import { seedDemoData } from "./demo-data/seed-demo-data";
import { previewAdapters } from "./stand-ins";

const pollClient = createPollClient(getApiUrl());
const seeding = seedDemoData(pollClient);

function SeededApp(): ReactElement {
  use(seeding);
  return <AppRoot adapters={previewAdapters} pollClient={pollClient} />;
}

function Preview(): ReactElement {
  return (
    <Suspense>
      <SeededApp />
    </Suspense>
  );
}

registerRootComponent(Preview);
