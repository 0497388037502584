import {
  type Answer,
  compareSelectionPriority,
  computeRotation,
  getEffectiveAnswer,
  getLocalDate,
  getSeasonRange,
  isActivePlayer,
  type PlayerRotation,
} from "@squadsheet/domain";
import { flattenSections, type SectionListItem } from "@squadsheet/ui";
import { useState } from "react";

import { useAppStoreApi } from "../../store";
import type { MatchProps } from "../matches/use-match";

const SECTION_ORDER: Answer[] = ["available", "none", "unavailable"];

interface Candidates {
  /** The season of each active player. */
  rotations: PlayerRotation[];
  items: SectionListItem<Answer, PlayerRotation>[];
}

/** Groups the players by their answer on opening. A later vote never moves a row under the thumb. */
export function useCandidates({ match, team }: MatchProps): Candidates {
  const store = useAppStoreApi();
  const [candidates] = useState(() => {
    const { matches, settings } = store.getState();
    const season = getSeasonRange(getLocalDate(match.startsAt), settings.seasonStart);
    const rotations = computeRotation(team, Object.values(matches), season)
      .filter(({ player }) => isActivePlayer(player))
      .sort(compareSelectionPriority);
    const sections = SECTION_ORDER.map(
      (answer) =>
        [
          answer,
          rotations.filter(({ player }) => getEffectiveAnswer(match.replies[player.id]) === answer),
        ] as const,
    );
    return { rotations, items: flattenSections(sections, ({ player }) => player.id) };
  });
  return candidates;
}
