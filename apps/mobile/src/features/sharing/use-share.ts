import type { Language } from "@squadsheet/domain";
import { useShowToast } from "@squadsheet/ui";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import type { SharedFile } from "../../adapters/types";
import { getMessageLanguage } from "../../i18n/languages";
import { type Message, renderMessage } from "../../messages/render-message";
import { useAppStore } from "../../store";

/** Each function resolves to whether the share sheet opened, and tells the coach when it did not. */
interface ShareActions {
  shareText: (text: string) => Promise<boolean>;
  /** Shares in the message language and format of the settings. */
  shareMessage: (buildMessage: (language: Language) => Message) => Promise<boolean>;
  shareFile: (file: SharedFile) => Promise<boolean>;
}

export function useShare(): ShareActions {
  const { t } = useTranslation();
  const { share, files } = useAdapters();
  const settings = useAppStore((state) => state.settings);
  const showToast = useShowToast();

  async function reportFailure(sharing: Promise<void>): Promise<boolean> {
    try {
      await sharing;
      return true;
    } catch {
      showToast({ message: t("shareFailed") });
      return false;
    }
  }

  function shareText(text: string): Promise<boolean> {
    return reportFailure(share.shareText(text));
  }

  return {
    shareText,
    shareMessage: (buildMessage) =>
      shareText(renderMessage(buildMessage(getMessageLanguage(settings)), settings.messageFormat)),
    shareFile: (file) => reportFailure(files.shareFile(file)),
  };
}
