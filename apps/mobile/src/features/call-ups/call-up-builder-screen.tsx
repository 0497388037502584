import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../navigation/not-found-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { usePollingMatch } from "../matches/use-match";
import { CallUpBuilder } from "./call-up-builder";

export function CallUpBuilderScreen({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation("callUps");
  const matchProps = usePollingMatch(matchId);
  if (!matchProps) return <NotFoundScreen />;
  return (
    <>
      <ScreenHeader title={t("builder.title")} />
      <CallUpBuilder {...matchProps} />
    </>
  );
}
