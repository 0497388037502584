import { Button, FieldRow, Screen } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDateTimeField } from "../../forms/date-time-field";
import { FormTextField } from "../../forms/form-text-field";
import { VenueField } from "../venues/venue-field";
import { HomeAwayControl } from "./home-away-control";
import { TeamField } from "./team-field";
import type { MatchFormController } from "./use-match-form";

interface MatchFormProps extends MatchFormController {
  isTeamFixed?: boolean;
  onSubmit: () => void;
}

export function MatchForm({
  form: { control },
  changeTeam,
  changeHomeAway,
  isTeamFixed,
  onSubmit,
}: MatchFormProps): ReactElement {
  const { t } = useTranslation("matches");
  const [teamId, homeAway] = useWatch({ control, name: ["teamId", "homeAway"] });
  return (
    <Screen footer={<Button label={t("editor.save")} onPress={onSubmit} />}>
      {!isTeamFixed && <TeamField teamId={teamId} onChange={changeTeam} />}
      <FormTextField
        control={control}
        name="opponent"
        label={t("editor.opponent")}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FieldRow>
        <FormDateTimeField control={control} name="date" mode="date" label={t("editor.date")} />
        <FormDateTimeField control={control} name="time" mode="time" label={t("editor.kickoff")} />
      </FieldRow>
      <HomeAwayControl value={homeAway} onChange={changeHomeAway} />
      <VenueField control={control} name="venueId" label={t("editor.venue")} teamId={teamId} />
      <FormTextField
        control={control}
        name="notes"
        label={t("editor.notes")}
        placeholder={t("editor.notesPlaceholder")}
        multiline
      />
    </Screen>
  );
}
