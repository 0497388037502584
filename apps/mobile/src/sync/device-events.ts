import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

function reportNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Passes foreground and network changes to React Query. Returns the function that unsubscribes. */
export function subscribeToDeviceEvents(): () => void {
  let hasNetworkEvent = false;
  const subscriptions = [
    AppState.addEventListener("change", (status) => focusManager.setFocused(status === "active")),
    addNetworkStateListener((state) => {
      hasNetworkEvent = true;
      reportNetworkState(state);
    }),
  ];
  getNetworkStateAsync()
    .then((state) => {
      if (!hasNetworkEvent) reportNetworkState(state);
    })
    // React Query then assumes a connection until the first event.
    .catch(() => undefined);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}
