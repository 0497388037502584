import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewPlayerScreen } from "../../../../src/features/teams/players/new-player-screen";

export default function NewPlayerRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <NewPlayerScreen teamId={teamId} />;
}
