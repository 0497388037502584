import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CallUpBuilderScreen } from "../../../src/features/call-ups/call-up-builder-screen";

export default function CallUpBuilderRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <CallUpBuilderScreen matchId={matchId} />;
}
