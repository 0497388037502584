import { Icon, ListRow, RowGroup, SectionHeader, Text, YStack } from "@squadsheet/ui";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import bundledCredits from "../../../assets/geo/venue-credits.json";
import { ShareVenueListRow } from "./share-venue-list-row";
import { useOpenLink } from "./use-open-link";

interface Credit {
  attribution: string;
  license: string;
  url: string;
  isShareAlike: boolean;
}

/** Empty for the starter list. */
const VENUE_CREDITS: Credit[] = bundledCredits;

function CreditRow({
  title,
  subtitle,
  url,
}: {
  title: string;
  subtitle: string;
  url: string;
}): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon icon={ExternalLink} size={18} />}
      onPress={() => openLink(url)}
    />
  );
}

export function DataCredits(): ReactElement {
  const { t } = useTranslation("venues");
  return (
    <YStack>
      <SectionHeader title={t("credits.title")} />
      <RowGroup>
        <CreditRow
          title="Natural Earth"
          subtitle={t("credits.map")}
          url="https://www.naturalearthdata.com"
        />
        <CreditRow title="GeoNames" subtitle={t("credits.towns")} url="https://www.geonames.org" />
        {VENUE_CREDITS.map(({ attribution, license, url }) => (
          <CreditRow
            key={url}
            title={attribution}
            subtitle={t("credits.venues", { license })}
            url={url}
          />
        ))}
        {VENUE_CREDITS.some((credit) => credit.isShareAlike) && <ShareVenueListRow />}
      </RowGroup>
      <Text variant="caption" paddingHorizontal={4} paddingTop={8}>
        {VENUE_CREDITS.length === 0 ? t("credits.starterNote") : t("credits.openDataNote")}
      </Text>
    </YStack>
  );
}
