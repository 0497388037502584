import {
  buildMapLink,
  type CallUp,
  getLocalTime,
  getPlayersById,
  type Player,
} from "@squadsheet/domain";
import {
  Card,
  flattenSections,
  IconLabel,
  ListRow,
  ListScreen,
  RowFrame,
  RowGroup,
  SectionHeader,
  type SectionListItem,
  Shirt,
  Text,
  XStack,
} from "@squadsheet/ui";
import Lock from "lucide-react-native/icons/lock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MatchCard } from "../matches/match-card";
import { NoteCard } from "../matches/note-card";
import type { MatchOverview, MatchProps } from "../matches/use-match";
import { AnswerBadge } from "../polls/answer-badge";
import { OpenLinkBanner } from "../polls/poll-banners";
import { usePollField } from "../polls/use-poll-field";
import { useOpenLink } from "../venues/use-open-link";
import { ShareAgainButton } from "./share-again-button";

function DetailTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Card
      flexGrow={1}
      flexShrink={1}
      minWidth={100}
      gap={0}
      paddingHorizontal={14}
      paddingVertical={10}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="button">{value}</Text>
    </Card>
  );
}

interface PublishedMatchViewProps extends MatchProps<MatchOverview> {
  callUp: CallUp;
}

function CallUpDetails({ match, team, callUp }: PublishedMatchViewProps): ReactElement {
  const { t } = useTranslation("callUps");
  const openLink = useOpenLink();
  const { venue } = callUp;
  return (
    <>
      <OpenLinkBanner matchId={match.id} />
      <MatchCard match={match} team={team} />
      <XStack flexWrap="wrap" gap={8}>
        <DetailTile label={t("published.meet")} value={getLocalTime(callUp.meetAt)} />
        <DetailTile label={t("fields.kickoffTime")} value={getLocalTime(match.startsAt)} />
        <DetailTile label={t("fields.kit")} value={callUp.kit} />
      </XStack>
      <RowGroup>
        <ListRow
          role="link"
          icon={MapPin}
          title={venue.name}
          subtitle={venue.address}
          detail={
            <Text variant="label" color="$primaryText">
              {t("published.openMap")}
            </Text>
          }
          onPress={() => openLink(buildMapLink(venue))}
        />
      </RowGroup>
      <NoteCard title={t("fields.note")} note={callUp.note} />
    </>
  );
}

export function PublishedMatchView({ match, team, callUp }: PublishedMatchViewProps): ReactElement {
  const { t } = useTranslation(["callUps", "matches", "polls"]);
  const isPollOpen = usePollField(match.id, "state") === "open";
  const { rosterSnapshot, selectedPlayerIds } = callUp;
  const otherPlayerIds = Object.keys(rosterSnapshot).filter(
    (id) => !selectedPlayerIds.includes(id),
  );
  const items = flattenSections(
    [
      ["squad", getPlayersById(team, selectedPlayerIds)],
      ["notCalledUp", getPlayersById(team, otherPlayerIds)],
    ],
    (player) => player.id,
  );

  function renderItem({
    item,
  }: {
    item: SectionListItem<"squad" | "notCalledUp", Player>;
  }): ReactElement {
    const isSquad = item.section === "squad";
    if (item.type === "header") {
      return (
        <SectionHeader
          title={`${t(`published.${item.section}`)} · ${item.rowCount}`}
          trailing={
            isSquad && !isPollOpen && <IconLabel icon={Lock} label={t("polls:status.closed")} />
          }
        />
      );
    }
    const { id, displayName, shirtNumber } = item.row;
    return (
      <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
        <ListRow
          leading={<Shirt number={shirtNumber} isMuted={!isSquad} />}
          title={displayName}
          detail={!isSquad && <AnswerBadge answer={rosterSnapshot[id] ?? "none"} />}
        />
      </RowFrame>
    );
  }

  return (
    <ListScreen
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      listHeader={<CallUpDetails match={match} team={team} callUp={callUp} />}
      listFooter={<NoteCard title={t("matches:editor.notes")} note={match.notes} />}
      footer={<ShareAgainButton match={match} />}
    />
  );
}
