import { getActivePlayers, type Player, setReplyByDate } from "@squadsheet/domain";
import {
  Button,
  IconLabel,
  ListScreen,
  RowFrame,
  RowGroup,
  SectionHeader,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Radio from "lucide-react-native/icons/radio";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions } from "../../store";
import { usePollSync } from "../../sync";
import { MatchCard } from "../matches/match-card";
import { MatchStepper } from "../matches/match-stepper";
import { NoteCard } from "../matches/note-card";
import type { MatchOverview, MatchProps } from "../matches/use-match";
import { PollStatusBanner } from "./poll-banners";
import { PollLinkActions } from "./poll-link-actions";
import { ReplyByRow } from "./reply-by-row";
import { ReplyCounters } from "./reply-counters";
import { ReplyRow } from "./reply-row";
import { ReplySheet } from "./reply-sheet";
import { usePollField } from "./use-poll-field";
import { useVoteFeedback } from "./use-vote-feedback";

const CONNECTION_STYLES = {
  live: { icon: Radio, color: "successText" },
  connecting: { icon: RefreshCw, color: "textMuted" },
  offline: { icon: WifiOff, color: "warningText" },
} as const;

export function PollingMatchView({ match, team }: MatchProps<MatchOverview>): ReactElement {
  const { t } = useTranslation(["polls", "common", "matches", "callUps"]);
  const { updateMatch } = useAppActions();
  const { connection, refreshVotes, isRefreshing } = usePollSync(match.id);
  const pollId = usePollField(match.id, "id");
  const replyByDate = usePollField(match.id, "replyByDate");
  const isOpen = usePollField(match.id, "state") === "open";
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);
  const players = getActivePlayers(team);
  useVoteFeedback(match.id, team);

  const listHeader = (
    <YStack>
      <YStack gap={12}>
        <PollStatusBanner matchId={match.id} />
        <MatchCard match={match} team={team} />
        <MatchStepper currentStep="poll" />
        <ReplyCounters matchId={match.id} players={players} />
        {isOpen && pollId && <PollLinkActions matchId={match.id} pollId={pollId} />}
      </YStack>
      <SectionHeader
        title={t("common:playerCount", { count: players.length })}
        trailing={
          isOpen && (
            <IconLabel label={t(`status.${connection}`)} {...CONNECTION_STYLES[connection]} />
          )
        }
      />
    </YStack>
  );

  const listFooter = (
    <>
      {isOpen && (
        <RowGroup>
          <ReplyByRow
            startsAt={match.startsAt}
            replyByDate={replyByDate}
            onChange={(date) => updateMatch(match.id, (current) => setReplyByDate(current, date))}
          />
        </RowGroup>
      )}
      <NoteCard title={t("matches:editor.notes")} note={match.notes} />
    </>
  );

  return (
    <>
      <ListScreen
        data={players}
        keyExtractor={(player) => player.id}
        renderItem={({ item, index }) => (
          <RowFrame isFirst={index === 0} isLast={index === players.length - 1}>
            <ReplyRow matchId={match.id} player={item} onPress={() => setEditedPlayer(item)} />
          </RowFrame>
        )}
        refreshing={isRefreshing}
        onRefresh={refreshVotes}
        listHeader={listHeader}
        listFooter={listFooter}
        footer={
          <Button
            label={t("callUps:builder.open")}
            trailingIcon={ArrowRight}
            onPress={() => router.navigate(`/matches/${match.id}/call-up`)}
          />
        }
      />
      {editedPlayer && (
        <ReplySheet
          matchId={match.id}
          player={editedPlayer}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </>
  );
}
