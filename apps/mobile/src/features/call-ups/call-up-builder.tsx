import {
  type Answer,
  confirmDeclinedPlayers,
  countAnswers,
  deselectPlayers,
  getActivePlayers,
  getSelectedPlayers,
  hasDeclined,
  type Player,
  type PlayerRotation,
  selectPlayers,
} from "@squadsheet/domain";
import {
  Banner,
  ListScreen,
  RowFrame,
  SectionHeader,
  type SectionListItem,
  Text,
} from "@squadsheet/ui";
import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldError } from "../../forms/use-field-error";
import { MatchStepper } from "../matches/match-stepper";
import type { MatchProps } from "../matches/use-match";
import { VenueField } from "../venues/venue-field";
import { BuilderFooter } from "./builder-footer";
import { CallUpFields } from "./call-up-fields";
import { CandidateRow } from "./candidate-row";
import { SelectAllButton } from "./select-all-button";
import { SuggestionCard } from "./suggestion-card";
import { UnavailablePlayerSheet } from "./unavailable-player-sheet";
import { useCallUpDraft } from "./use-call-up-draft";
import { useCandidates } from "./use-candidates";
import { useDraftForm } from "./use-draft-form";

export function CallUpBuilder({ match, team }: MatchProps): ReactElement {
  const { t } = useTranslation(["callUps", "common"]);
  const { draft, updateDraft, droppedPlayerCount } = useCallUpDraft({ match, team });
  const { rotations, items } = useCandidates({ match, team });
  const {
    control,
    handleSubmit,
    formState: { errors },
  } = useDraftForm({ match, team }, draft);
  const fieldError = useFieldError(errors.meetTime ?? errors.kit ?? errors.venueId ?? errors.note);
  const [declinedPlayer, setDeclinedPlayer] = useState<Player | null>(null);
  const selectionProps = { match, team, draft, updateDraft };

  function togglePlayer(player: Player): void {
    void selectionAsync();
    if (draft.selectedPlayerIds.includes(player.id)) {
      updateDraft((current) => deselectPlayers(current, [player.id]));
    } else if (hasDeclined(match.replies[player.id])) {
      setDeclinedPlayer(player);
    } else {
      updateDraft((current) => selectPlayers(current, [player.id]));
    }
  }

  function confirmPlayer(player: Player): void {
    updateDraft((current) => confirmDeclinedPlayers(current, [player.id]));
    setDeclinedPlayer(null);
  }

  function renderItem({ item }: { item: SectionListItem<Answer, PlayerRotation> }): ReactElement {
    if (item.type === "header") {
      return (
        <SectionHeader
          title={`${t(`common:answers.${item.section}`)} · ${item.rowCount}`}
          trailing={item.section === "available" && <SelectAllButton {...selectionProps} />}
        />
      );
    }
    const { player } = item.row;
    return (
      <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
        <CandidateRow
          rotation={item.row}
          replies={match.replies[player.id]}
          section={item.section}
          isSelected={draft.selectedPlayerIds.includes(player.id)}
          onPress={() => togglePlayer(player)}
        />
      </RowFrame>
    );
  }

  return (
    <>
      <ListScreen
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        listHeader={
          <>
            <MatchStepper currentStep="squad" />
            {droppedPlayerCount > 0 && (
              <Banner
                tone="warning"
                icon={UserMinus}
                title={t("builder.dropped", { count: droppedPlayerCount })}
              />
            )}
            <SuggestionCard {...selectionProps} rotations={rotations} />
          </>
        }
        listFooter={
          <>
            <Text role="heading" variant="heading" marginTop={12}>
              {t("fields.title")}
            </Text>
            <CallUpFields
              control={control}
              venueField={
                <VenueField
                  control={control}
                  name="venueId"
                  label={t("fields.venue")}
                  teamId={team.id}
                />
              }
            />
          </>
        }
        footer={
          <BuilderFooter
            selectedCount={getSelectedPlayers(draft, team).length}
            availableCount={countAnswers(match.replies, getActivePlayers(team)).available}
            fieldError={fieldError}
            onPreview={handleSubmit(() => router.navigate(`/matches/${match.id}/notice`))}
          />
        }
      />
      {declinedPlayer && (
        <UnavailablePlayerSheet
          playerName={declinedPlayer.displayName}
          onConfirm={() => confirmPlayer(declinedPlayer)}
          onClose={() => setDeclinedPlayer(null)}
        />
      )}
    </>
  );
}
