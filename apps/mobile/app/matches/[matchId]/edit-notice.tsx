import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoticeEditorScreen } from "../../../src/features/call-ups/notice-editor-screen";

export default function NoticeEditorRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <NoticeEditorScreen matchId={matchId} />;
}
