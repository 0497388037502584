import type { SkippedRow } from "@squadsheet/domain";
import {
  Banner,
  flattenSections,
  ListScreen,
  RowFrame,
  SectionHeader,
  type SectionListItem,
  Text,
  XStack,
  YStack,
} from "@squadsheet/ui";
import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ImportKind } from "./import-kind";

function SkippedRowView({ row: { text, reason, lineNumber } }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation("imports");
  return (
    <YStack accessible gap={2} paddingHorizontal={14} paddingVertical={10}>
      <Text numberOfLines={2}>{text || t("skipped.noText")}</Text>
      <XStack justifyContent="space-between" gap={12}>
        <Text variant="label" flexShrink={1}>
          {t(`skipped.reasons.${reason}`)}
        </Text>
        {lineNumber !== undefined && (
          <Text variant="caption">{t("skipped.line", { lineNumber })}</Text>
        )}
      </XStack>
    </YStack>
  );
}

/** A league's file has hundreds of other teams' rows, so they go last. */
function sortSkippedRows(rows: readonly SkippedRow[]): (SkippedRow & { key: string })[] {
  return rows
    .map((row, index) => ({ ...row, key: `skipped:${index}` }))
    .sort(
      (left, right) => Number(left.reason === "otherTeams") - Number(right.reason === "otherTeams"),
    );
}

interface PreviewListProps<Row> {
  kind: ImportKind;
  /** Each section's title and rows. */
  sections: (readonly [string, Row[]])[];
  skippedRows: readonly SkippedRow[];
  hasNewRows: boolean;
  renderRow: (row: Row) => ReactElement;
  listHeader: ReactNode;
  footer: ReactNode;
}

export function PreviewList<Row extends { index: number }>({
  kind,
  sections,
  skippedRows,
  hasNewRows,
  renderRow,
  listHeader,
  footer,
}: PreviewListProps<Row>): ReactElement {
  const { t } = useTranslation("imports");
  const rowItems = flattenSections(sections, (row) => `row:${row.index}`);
  const skippedItems = flattenSections(
    [[t("skipped.title", { rowCount: skippedRows.length }), sortSkippedRows(skippedRows)]],
    (row) => row.key,
  );
  const hasRows = rowItems.length > 0;

  function renderItem({
    item,
    index,
  }: {
    item: SectionListItem<string, Row | SkippedRow>;
    index: number;
  }): ReactElement {
    if (item.type === "header") {
      const hint = index === 0 && hasNewRows && (
        <Text variant="caption">{t("preview.editHint")}</Text>
      );
      return <SectionHeader title={item.section} trailing={hint} />;
    }
    return (
      <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
        {"index" in item.row ? renderRow(item.row) : <SkippedRowView row={item.row} />}
      </RowFrame>
    );
  }

  return (
    <ListScreen<SectionListItem<string, Row | SkippedRow>>
      data={[...rowItems, ...skippedItems]}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.key.split(":")[0]}
      renderItem={renderItem}
      listHeader={
        <>
          {!hasRows && (
            <Banner
              tone="warning"
              icon={Info}
              title={t(`${kind}.noneFound`)}
              message={t("preview.noneFoundHint")}
            />
          )}
          {hasRows && !hasNewRows && (
            <Banner tone="primary" icon={Info} title={t(`${kind}.nothingNew`)} />
          )}
          {listHeader}
        </>
      }
      footer={
        <>
          {hasNewRows && skippedRows.length > 0 && (
            <Text variant="caption" textAlign="center">
              {t("skipped.summary", { count: skippedRows.length })}
            </Text>
          )}
          {footer}
        </>
      }
    />
  );
}
