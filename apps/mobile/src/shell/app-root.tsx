import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { FONT_FAMILIES } from "@squadsheet/ui";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { type AppDependencies, AppProviders } from "./app-providers";

const FONTS = {
  [FONT_FAMILIES.body]: Montserrat_500Medium,
  [FONT_FAMILIES.strong]: Montserrat_600SemiBold,
  [FONT_FAMILIES.heading]: Montserrat_700Bold,
};

// `HydrationGate` hides the splash screen.
void preventAutoHideAsync();

export function AppRoot(dependencies: AppDependencies): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={require.context("../../app")} />
    </AppProviders>
  );
}
