import type { AppData } from "@squadsheet/domain";
import { useState } from "react";

import { useAppStoreApi } from "../../store";

/** Returns the data at mount, so that a closing preview does not list its own rows as already stored. */
export function useDataSnapshot(): AppData {
  const store = useAppStoreApi();
  const [snapshot] = useState(store.getState);
  return snapshot;
}
