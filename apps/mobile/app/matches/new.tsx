import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewMatchScreen } from "../../src/features/matches/new-match-screen";

export default function NewMatchRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  return <NewMatchScreen teamId={teamId} />;
}
