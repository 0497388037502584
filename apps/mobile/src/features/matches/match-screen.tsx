import { getLocalDate } from "@squadsheet/domain";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../../navigation/not-found-screen";
import { PublishedMatchView } from "../call-ups/published-match-view";
import { DraftMatchView } from "../polls/draft-match-view";
import { PollingMatchView } from "../polls/polling-match-view";
import { CancelledMatchView } from "./cancelled-match-view";
import { MatchHeader } from "./match-header";
import { type MatchOverview, type MatchProps, useMatchOverview } from "./use-match";

function MatchView(props: MatchProps<MatchOverview>): ReactElement {
  const { status, startsAt, callUp } = props.match;
  if (callUp) return <PublishedMatchView {...props} callUp={callUp} />;
  // The key drops a reply date that was chosen for another match day.
  if (status === "draft") return <DraftMatchView key={getLocalDate(startsAt)} {...props} />;
  if (status === "polling") return <PollingMatchView {...props} />;
  return <CancelledMatchView {...props} />;
}

export function MatchScreen({ matchId }: { matchId: string }): ReactElement {
  const matchProps = useMatchOverview(matchId);
  if (!matchProps) return <NotFoundScreen />;
  return (
    <>
      <MatchHeader match={matchProps.match} />
      <MatchView {...matchProps} />
    </>
  );
}
