import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusScreen } from "../navigation/status-screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusScreen
      icon={TriangleAlert}
      title={t("crash.title")}
      message={t("crash.message")}
      action={{ label: t("actions.retry"), onPress: retry }}
    />
  );
}
