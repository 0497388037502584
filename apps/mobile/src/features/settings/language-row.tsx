import { type Language, LANGUAGES } from "@squadsheet/domain";
import { ListRow, OptionSheet } from "@squadsheet/ui";
import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getDeviceLanguage } from "../../i18n/languages";
import { useAppActions, useAppStore } from "../../store";

/** Not translated, so that a coach finds their language whichever one the app shows. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  it: "Italiano",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
};

interface LanguageRowProps {
  settingKey: "interfaceLanguage" | "messageLanguage";
  icon: LucideIcon;
}

export function LanguageRow({ settingKey, icon }: LanguageRowProps): ReactElement {
  const { t } = useTranslation("settings");
  const { updateSettings } = useAppActions();
  const language = useAppStore((state) => state.settings[settingKey]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`language.${settingKey}`);
  const deviceLanguageName = LANGUAGE_NAMES[getDeviceLanguage()];
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={language ? LANGUAGE_NAMES[language] : deviceLanguageName}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Language | "device">
          title={title}
          options={[
            { value: "device", label: t("language.device"), description: deviceLanguageName },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language ?? "device"}
          onChange={(value) =>
            updateSettings({ [settingKey]: value === "device" ? undefined : value })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
