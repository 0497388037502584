import { isMatchEditable, isUpcoming } from "@squadsheet/domain";
import { ConfirmationSheet, IconButton, ListRow, RowGroup, Sheet, XStack } from "@squadsheet/ui";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useAppActions } from "../../store";
import { useCurrentTime } from "./use-current-time";
import type { MatchOverview } from "./use-match";

/** The header of a match, with its menu and the menu's confirmations. */
export function MatchHeader({ match }: { match: MatchOverview }): ReactElement {
  const { t } = useTranslation(["matches", "common"]);
  const { cancelMatch, deleteMatch } = useAppActions();
  const now = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<"menu" | "cancel" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canEditMatch = isMatchEditable(match);
  const canEditNotice = match.status === "published" && isUpcoming(match, now);

  function openEditor(): void {
    closeSheet();
    router.navigate(`/matches/${match.id}/edit`);
  }

  function confirmCancellation(): void {
    closeSheet();
    cancelMatch(match.id);
  }

  function confirmDeletion(): void {
    closeSheet();
    deleteMatch(match.id);
    router.back();
  }

  return (
    <>
      <ScreenHeader
        title={t("title")}
        action={
          <XStack>
            {canEditNotice && (
              <IconButton
                label={t("common:actions.edit")}
                icon={Pencil}
                onPress={() => router.navigate(`/matches/${match.id}/edit-notice`)}
              />
            )}
            <IconButton
              label={t("common:actions.more")}
              icon={Ellipsis}
              onPress={() => setOpenSheet("menu")}
            />
          </XStack>
        }
      />
      {openSheet === "menu" && (
        <Sheet onClose={closeSheet}>
          <RowGroup>
            {canEditMatch && (
              <ListRow icon={Pencil} title={t("editor.editTitle")} onPress={openEditor} />
            )}
            {canEditMatch && (
              <ListRow
                icon={Ban}
                title={t("cancel.action")}
                onPress={() => setOpenSheet("cancel")}
              />
            )}
            <ListRow
              icon={Trash}
              tone="danger"
              title={t("delete.action")}
              onPress={() => setOpenSheet("delete")}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === "cancel" && (
        <ConfirmationSheet
          icon={Ban}
          tone="danger"
          title={t("cancel.title")}
          message={t("cancel.message")}
          confirmLabel={t("cancel.action")}
          cancelLabel={t("cancel.keep")}
          onConfirm={confirmCancellation}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmationSheet
          icon={Trash}
          tone="danger"
          title={t("delete.title")}
          message={match.callUp ? t("delete.publishedMessage") : t("delete.message")}
          confirmLabel={t("delete.action")}
          cancelLabel={t("cancel.keep")}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
