import { groupMatchesByMonth, type PublishedMatch } from "@squadsheet/domain";
import { flattenSections, ListScreen, RowFrame, SectionHeader } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";

import { useFormatDate } from "../../i18n/use-format-date";
import { MatchRow } from "../matches/match-row";

interface MonthListProps {
  matches: readonly PublishedMatch[];
  listHeader: ReactNode;
  /** Replaces each row's default badge. */
  renderBadge?: (match: PublishedMatch) => ReactNode;
}

/** A screen of matches under month headings, latest first. */
export function MonthList({ matches, listHeader, renderBadge }: MonthListProps): ReactElement {
  const formatDate = useFormatDate();
  return (
    <ListScreen
      listHeader={listHeader}
      data={flattenSections(groupMatchesByMonth(matches), (match) => match.id)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === "header" ? (
          <SectionHeader title={formatDate(item.section, "monthYear")} />
        ) : (
          <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
            <MatchRow match={item.row} badge={renderBadge?.(item.row)} />
          </RowFrame>
        )
      }
    />
  );
}
