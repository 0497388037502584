import { buildMapLink, type Coordinates, type VenueLocation } from "@squadsheet/domain";
import { Banner, Button, CheckboxRow, RowGroup } from "@squadsheet/ui";
import ExternalLink from "lucide-react-native/icons/external-link";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { VenueMap } from "../map/venue-map";
import { useOpenLink } from "../use-open-link";

interface LinkPreviewProps {
  venue: VenueLocation;
  confirmedLink: string | undefined;
  onConfirmedLinkChange: (link: string | undefined) => void;
}

function PositionMap({
  lat,
  lng,
  title,
  onPress,
}: Coordinates & { title: string; onPress: () => void }): ReactElement {
  const coordinates = useMemo(() => ({ lat, lng }), [lat, lng]);
  return (
    <VenueMap
      center={coordinates}
      markers={[{ key: "venue", title, coordinates, isSelected: true, onPress }]}
    />
  );
}

/** Shows where the families' link leads, and takes the confirmation of one without coordinates. */
export function LinkPreview({
  venue,
  confirmedLink,
  onConfirmedLinkChange,
}: LinkPreviewProps): ReactElement {
  const { t } = useTranslation("venues");
  const openLink = useOpenLink();
  const [openedLink, setOpenedLink] = useState(confirmedLink);
  const link = buildMapLink(venue);
  const isConfirmed = link === confirmedLink;

  function checkLink(): void {
    setOpenedLink(link);
    openLink(link);
  }

  const confirmation =
    isConfirmed || link === openedLink ? (
      <RowGroup>
        <CheckboxRow
          title={t("editor.confirmLink")}
          isChecked={isConfirmed}
          onPress={() => onConfirmedLinkChange(isConfirmed ? undefined : link)}
        />
      </RowGroup>
    ) : (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t("editor.checkTitle")}
        message={venue.mapUrl ? t("editor.checkPastedLink") : t("editor.checkAddress")}
      />
    );

  return (
    <>
      {venue.coordinates ? (
        <PositionMap {...venue.coordinates} title={venue.name} onPress={checkLink} />
      ) : (
        confirmation
      )}
      <Button
        label={t("editor.checkInMaps")}
        icon={ExternalLink}
        variant="outlined"
        isCompact
        onPress={checkLink}
      />
    </>
  );
}
