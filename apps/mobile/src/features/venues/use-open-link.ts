import { useShowToast } from "@squadsheet/ui";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation("venues");
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t("openLinkFailed") }));
  };
}
