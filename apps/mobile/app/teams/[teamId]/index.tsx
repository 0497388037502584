import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TeamEditorScreen } from "../../../src/features/teams/editor/team-editor-screen";

export default function TeamEditorRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <TeamEditorScreen teamId={teamId} />;
}
