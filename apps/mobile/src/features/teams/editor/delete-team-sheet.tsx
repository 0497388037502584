import { isSameTeamName, type Team } from "@squadsheet/domain";
import { Button, MessageSheet, TextField } from "@squadsheet/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMatches } from "../use-teams";

interface DeleteTeamSheetProps {
  team: Team;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteTeamSheet({ team, onConfirm, onClose }: DeleteTeamSheetProps): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const matchCount = useTeamMatches(team.id).length;
  const [typedName, setTypedName] = useState("");
  return (
    <MessageSheet
      icon={Trash}
      tone="danger"
      title={t("deleteTeam.title", { name: team.name })}
      message={
        matchCount === 0
          ? t("deleteTeam.message")
          : t("deleteTeam.messageWithMatches", { count: matchCount })
      }
      onClose={onClose}
    >
      <TextField
        label={t("deleteTeam.nameLabel")}
        value={typedName}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedName}
      />
      <Button
        label={t("deleteTeam.action")}
        variant="destructive"
        isDisabled={!isSameTeamName(typedName, team.name)}
        onPress={onConfirm}
      />
      <Button label={t("common:actions.cancel")} variant="outlined" onPress={onClose} />
    </MessageSheet>
  );
}
