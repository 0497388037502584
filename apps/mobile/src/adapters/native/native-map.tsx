import type { ComponentType } from "react";

import type { MapProps } from "../geo-types";

/** On Android, react-native-maps needs a Google Maps key, so only the iOS file imports it. */
export const NativeMap: ComponentType<MapProps> | null = null;
