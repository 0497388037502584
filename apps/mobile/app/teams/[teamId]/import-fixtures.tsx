import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FixtureImportScreen } from "../../../src/features/imports/fixtures/fixture-import-screen";

export default function FixtureImportRoute(): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  return <FixtureImportScreen teamId={teamId} />;
}
