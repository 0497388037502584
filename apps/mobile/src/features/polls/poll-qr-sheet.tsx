import { Button, Sheet, Text, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";

interface PollQrSheetProps {
  pollLink: string;
  onClose: () => void;
}

export function PollQrSheet({ pollLink, onClose }: PollQrSheetProps): ReactElement {
  const { t } = useTranslation(["polls", "common"]);
  return (
    <Sheet title={t("link.qrTitle")} onClose={onClose}>
      <Text color="$textMuted">{t("link.qrMessage")}</Text>
      {/* Black on white in both themes, because some scanners cannot read an inverted code. */}
      <YStack alignSelf="center" padding={24} borderRadius="$card" backgroundColor="white">
        <View accessible role="img" aria-label={t("link.qrImage")}>
          <SvgXml xml={renderSVG(pollLink, { ecc: "M", border: 0 })} width={220} height={220} />
        </View>
      </YStack>
      <Button label={t("common:actions.done")} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
