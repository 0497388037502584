import { useNavigation } from "expo-router";
import { type ReactNode, useLayoutEffect } from "react";

interface ScreenHeaderProps {
  /** A tab has its title from the tab navigator. */
  title?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** Configures the navigator's own header for the enclosing screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
    navigation.setOptions({ headerRight: action ? () => action : undefined });
  }, [navigation, title, action]);
  return null;
}
