import { PortalProvider } from "@tamagui/portal";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";
import { View } from "react-native";

interface SheetHostState {
  closeLabel: string;
  setOpenSheetCount: Dispatch<SetStateAction<number>>;
}

const SheetHostContext = createContext<SheetHostState | null>(null);

interface SheetHostProps {
  closeLabel: string;
  children: ReactNode;
}

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ closeLabel, children }: SheetHostProps): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const state = useMemo(() => ({ closeLabel, setOpenSheetCount }), [closeLabel]);
  return (
    <SheetHostContext value={state}>
      <PortalProvider shouldAddRootHost>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useSheetHost(): { closeLabel: string } {
  const host = use(SheetHostContext);
  if (!host) throw new Error("useSheetHost requires a SheetHost ancestor");
  const { closeLabel, setOpenSheetCount } = host;
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
  return { closeLabel };
}
