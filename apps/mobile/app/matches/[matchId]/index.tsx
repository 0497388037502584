import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MatchScreen } from "../../../src/features/matches/match-screen";

export default function MatchRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <MatchScreen matchId={matchId} />;
}
