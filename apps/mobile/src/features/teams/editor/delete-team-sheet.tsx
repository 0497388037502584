import { isSameTeamName, type Team } from "@squadsheet/domain";
import { Button, Sheet, Text, TextField } from "@squadsheet/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMatches } from "../use-teams";

interface DeleteTeamSheetProps {
  team: Team;
  onConfirm: () => void;
  onClose: () => void;
}

function NameConfirmationForm({ team, onConfirm, onClose }: DeleteTeamSheetProps): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const [typedName, setTypedName] = useState("");
  return (
    <>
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
    </>
  );
}

/** Not a `MessageSheet`, whose icon would push the field below the keyboard on a small phone. */
export function DeleteTeamSheet(props: DeleteTeamSheetProps): ReactElement {
  const { t } = useTranslation("teams");
  const { team, onClose } = props;
  const matchCount = useTeamMatches(team.id).length;
  return (
    <Sheet title={t("deleteTeam.title", { name: team.name })} onClose={onClose}>
      <Text color="$textMuted">
        {matchCount === 0
          ? t("deleteTeam.message")
          : t("deleteTeam.messageWithMatches", { count: matchCount })}
      </Text>
      <NameConfirmationForm {...props} />
    </Sheet>
  );
}
