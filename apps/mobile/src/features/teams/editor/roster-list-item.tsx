import { comparePlayers, isActivePlayer, type Player, type Team } from "@squadsheet/domain";
import {
  flattenSections,
  RowFrame,
  SectionHeader,
  type SectionListItem,
  Shirt,
  SwipeableRow,
} from "@squadsheet/ui";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArchivedRow } from "../archived-row";
import { usePlayerArchive } from "../players/use-player-archive";

type RosterItem = SectionListItem<"active" | "inactive" | "archived", Player>;

export function listRosterItems(team: Team): RosterItem[] {
  const players = [...team.players].sort(comparePlayers);
  return flattenSections(
    [
      ["active", players.filter(isActivePlayer)],
      ["inactive", players.filter((player) => !player.active && !player.archived)],
      ["archived", players.filter((player) => player.archived)],
    ],
    (player) => player.id,
  );
}

function TeamPlayerRow({ teamId, player }: { teamId: string; player: Player }): ReactElement {
  const { t } = useTranslation("teams");
  const { archivePlayer, restorePlayer } = usePlayerArchive(teamId, player);
  const rowProps = {
    leading: <Shirt number={player.shirtNumber} isMuted={!isActivePlayer(player)} />,
    title: player.displayName,
    subtitle: player.position,
    onPress: () => router.navigate(`/teams/${teamId}/players/${player.id}`),
  };
  if (player.archived) return <ArchivedRow {...rowProps} onRestore={restorePlayer} />;
  return (
    <SwipeableRow
      // FlashList recycles rows, which would pass an open swipe on to another player.
      key={player.id}
      {...rowProps}
      hasChevron
      swipeAction={{ icon: Archive, label: t("archivePlayer.swipeAction"), onPress: archivePlayer }}
    />
  );
}

interface RosterListItemProps {
  teamId: string;
  item: RosterItem;
}

export function RosterListItem({ teamId, item }: RosterListItemProps): ReactElement | null {
  const { t } = useTranslation("teams");
  if (item.type === "row") {
    return (
      <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
        <TeamPlayerRow teamId={teamId} player={item.row} />
      </RowFrame>
    );
  }
  // `RosterActions` has the heading of the active players, also when there are none.
  if (item.section === "active") return null;
  return (
    <SectionHeader title={t(`roster.sections.${item.section}`, { playerCount: item.rowCount })} />
  );
}
