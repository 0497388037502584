import { listPositions, type Player } from "@squadsheet/domain";
import { Chip, XStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { PlayerForm } from "./use-player-form";

const MAX_SUGGESTION_COUNT = 6;

interface PositionSuggestionsProps {
  form: PlayerForm;
  teammates: readonly Player[];
}

/** Offers the team's own positions, which suit any sport and language. */
export function PositionSuggestions({
  form: { control, setValue },
  teammates,
}: PositionSuggestionsProps): ReactElement | null {
  const currentPosition = useWatch({ control, name: "position" });
  const positions = listPositions(teammates).slice(0, MAX_SUGGESTION_COUNT);
  if (positions.length === 0) return null;
  return (
    <XStack flexWrap="wrap" columnGap={8}>
      {positions.map((position) => (
        <Chip
          key={position}
          label={position}
          isSelected={position === currentPosition}
          onPress={() =>
            setValue("position", position, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </XStack>
  );
}
