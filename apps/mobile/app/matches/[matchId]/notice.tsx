import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoticePreviewScreen } from "../../../src/features/call-ups/notice-preview-screen";

export default function NoticePreviewRoute(): ReactElement {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  return <NoticePreviewScreen matchId={matchId} />;
}
