import type { Player } from "@squadsheet/domain";
import { Card, IconLabel, Shirt, Text, XStack } from "@squadsheet/ui";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const MAX_SHIRT_COUNT = 5;

export function PollIntroduction({ players }: { players: readonly Player[] }): ReactElement {
  const { t } = useTranslation(["polls", "common"]);
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t("start.title")}
      </Text>
      <Text color="$textMuted">{t("start.message")}</Text>
      <XStack flexWrap="wrap" alignItems="center" gap={8}>
        <XStack aria-hidden gap={4}>
          {players.slice(0, MAX_SHIRT_COUNT).map((player) => (
            <Shirt key={player.id} number={player.shirtNumber} />
          ))}
        </XStack>
        <Text variant="label">{t("common:playerCount", { count: players.length })}</Text>
      </XStack>
      <IconLabel icon={Lock} label={t("start.privacy")} />
    </Card>
  );
}
