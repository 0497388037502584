import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PlayerEditorScreen } from "../../../../src/features/teams/players/player-editor-screen";

export default function PlayerEditorRoute(): ReactElement {
  const { teamId, playerId } = useLocalSearchParams<{ teamId: string; playerId: string }>();
  return <PlayerEditorScreen teamId={teamId} playerId={playerId} />;
}
