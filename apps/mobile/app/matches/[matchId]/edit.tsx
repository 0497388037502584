import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MatchEditorScreen } from "../../../src/features/matches/match-editor-screen";

export default function MatchEditorRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <MatchEditorScreen matchId={matchId} />;
}
