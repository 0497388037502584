import { formatVenueListCsv, openVenueIndex } from "@squadsheet/domain";
import { Icon, ListRow, Spinner, useShowToast } from "@squadsheet/ui";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";

/** ODbL requires an app that bundles a derived database to offer it to its users. */
export function ShareVenueListRow(): ReactElement {
  const { t } = useTranslation(["venues", "common"]);
  const { geoAssets, files } = useAdapters();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    networkMode: "always",
    async mutationFn() {
      const text = formatVenueListCsv(openVenueIndex(await geoAssets.readVenueIndex()));
      await files.shareFile({ name: "venues.csv", mimeType: "text/csv", text });
    },
    onError: () => showToast({ message: t("common:shareFailed") }),
  });
  return (
    <ListRow
      tone="primary"
      title={t("credits.shareList")}
      subtitle={t("credits.shareListHint")}
      trailing={isPending ? <Spinner /> : <Icon icon={Share} color="primaryText" size={18} />}
      onPress={isPending ? undefined : mutate}
    />
  );
}
