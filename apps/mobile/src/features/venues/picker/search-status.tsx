import { Banner, Text } from "@squadsheet/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useVenueIndex } from "../geo-asset-queries";

/** Explains why the picker shows few or no venues. */
export function SearchStatus({
  query,
  resultCount,
}: {
  query: string;
  resultCount: number;
}): ReactElement | null {
  const { t } = useTranslation(["venues", "common"]);
  const { isPending, isError, refetch } = useVenueIndex();
  if (isError) {
    const action = { label: t("common:actions.retry"), onPress: () => void refetch() };
    return (
      <Banner tone="danger" icon={CircleAlert} title={t("picker.loadFailed")} action={action} />
    );
  }
  if (!isPending && resultCount > 0) return null;
  const emptyMessage = query === "" ? t("picker.empty") : t("picker.noResults", { query });
  return (
    <Text
      aria-live="polite"
      color="$textMuted"
      textAlign="center"
      paddingHorizontal={16}
      paddingTop={8}
    >
      {isPending ? t("picker.loading") : emptyMessage}
    </Text>
  );
}
