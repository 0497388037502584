import { TamaguiProvider } from "@tamagui/core";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { SheetHost } from "./overlays/sheet-host";
import { ToastHost } from "./overlays/toast-host";
import { tamaguiConfig } from "./theme/tamagui-config";
import { useThemeName } from "./theme/use-theme-colors";

interface UiProviderProps {
  /** The accessible name of the control that closes a sheet. */
  closeLabel: string;
  children: ReactNode;
}

export function UiProvider({ closeLabel, children }: UiProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={useThemeName()}>
          <ToastHost>
            <SheetHost closeLabel={closeLabel}>{children}</SheetHost>
          </ToastHost>
        </TamaguiProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
