import { MESSAGE_FORMATS } from "@squadsheet/domain";
import { Button, ListRow, SegmentedControl, Sheet, Text } from "@squadsheet/ui";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions, useAppStore } from "../../store";
import { usePollLink } from "../../sync";
import { MessagePreview } from "../sharing/message-preview";
import { buildSampleMessage } from "./sample-message";

export function MessageFormatRow(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { updateSettings } = useAppActions();
  const format = useAppStore((state) => state.settings.messageFormat);
  const sampleLink = usePollLink("abc123");
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={MessageSquareText}
        title={t("format.title")}
        detail={t(`format.options.${format}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("format.title")} onClose={closeSheet}>
          <SegmentedControl
            options={MESSAGE_FORMATS.map((value) => ({
              value,
              label: t(`format.options.${value}`),
            }))}
            value={format}
            onChange={(messageFormat) => updateSettings({ messageFormat })}
          />
          <Text variant="caption">{t(`format.hints.${format}`)}</Text>
          <MessagePreview buildMessage={(language) => buildSampleMessage(sampleLink, language)} />
          <Button label={t("common:actions.done")} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
