import { isPublished, type PublishedMatch } from "@squadsheet/domain";
import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "../../store";

/** Returns every published match. A vote in an open poll does not re-render the caller. */
export function usePublishedMatches(): PublishedMatch[] {
  return useAppStore(useShallow((state) => Object.values(state.matches).filter(isPublished)));
}
