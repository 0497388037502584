import { BrandCard, IconTile, ListRow, Screen, Text, YStack } from "@squadsheet/ui";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eye from "lucide-react-native/icons/eye";
import Globe from "lucide-react-native/icons/globe";
import KeyRound from "lucide-react-native/icons/key-round";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { DataCredits } from "../venues/data-credits";
import { SettingsSection } from "./settings-section";

const ITEM_ICONS = {
  match: CalendarDays,
  players: Users,
  secret: KeyRound,
  visibility: Eye,
  retention: Timer,
  address: Globe,
  messages: Share,
  location: MapPin,
} satisfies Record<string, LucideIcon>;

function PrivacyRow({ itemKey }: { itemKey: keyof typeof ITEM_ICONS }): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <ListRow
      icon={ITEM_ICONS[itemKey]}
      title={t(`privacy.items.${itemKey}.title`)}
      subtitle={t(`privacy.items.${itemKey}.text`)}
    />
  );
}

/** Must agree with `buildPollUpload` and docs/privacy.md. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <ScreenHeader title={t("privacy.title")} />
      <YStack>
        <BrandCard>
          <IconTile icon={ShieldCheck} tone="onBrand" isRound />
          <Text role="heading" variant="heading" color="$onBrandSurface">
            {t("privacy.headline")}
          </Text>
          <Text color="$onBrandSurfaceMuted">{t("privacy.summary")}</Text>
        </BrandCard>
        <SettingsSection title={t("privacy.sections.uploaded")} footnote={t("privacy.localNote")}>
          <PrivacyRow itemKey="match" />
          <PrivacyRow itemKey="players" />
          <PrivacyRow itemKey="secret" />
        </SettingsSection>
        <SettingsSection title={t("privacy.sections.server")}>
          <PrivacyRow itemKey="visibility" />
          <PrivacyRow itemKey="retention" />
          <PrivacyRow itemKey="address" />
        </SettingsSection>
        <SettingsSection title={t("privacy.sections.shared")}>
          <PrivacyRow itemKey="messages" />
          <PrivacyRow itemKey="location" />
        </SettingsSection>
        <DataCredits />
      </YStack>
    </Screen>
  );
}
