import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RosterImportScreen } from "../../../src/features/imports/roster/roster-import-screen";

export default function RosterImportRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <RosterImportScreen teamId={teamId} />;
}
