import { Banner } from "@squadsheet/ui";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LocationFailure } from "./use-current-location";

export function LocationFailureBanner({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation("venues");
  return (
    <Banner
      tone={failure === "denied" ? "neutral" : "danger"}
      icon={LocateOff}
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
    />
  );
}
