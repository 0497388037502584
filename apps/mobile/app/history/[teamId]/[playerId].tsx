import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  type PlayerSeasonParams,
  PlayerSeasonScreen,
} from "../../../src/features/history/player-season-screen";

export default function PlayerSeasonRoute(): ReactElement {
  const { teamId, playerId, from, to } = useLocalSearchParams<PlayerSeasonParams>();
  return <PlayerSeasonScreen teamId={teamId} playerId={playerId} from={from} to={to} />;
}
