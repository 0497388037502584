import type { Language } from "@squadsheet/domain";
import { Card, Text, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";

import { getMessageLanguage } from "../../i18n/languages";
import type { Message } from "../../messages/render-message";
import { useAppStore } from "../../store";

interface MessagePreviewProps {
  buildMessage: (language: Language) => Message;
}

/** Shows a message as a chat app would, in the message language and format of the settings. */
export function MessagePreview({ buildMessage }: MessagePreviewProps): ReactElement {
  const settings = useAppStore((state) => state.settings);
  const isDecorated = settings.messageFormat === "whatsapp";
  return (
    <Card gap={18}>
      {buildMessage(getMessageLanguage(settings)).map((paragraph, paragraphIndex) => (
        <YStack key={paragraphIndex}>
          {paragraph.map(({ text, kind, emoji }, lineIndex) => (
            <Text
              key={lineIndex}
              fontSize={14}
              fontFamily={isDecorated && kind === "heading" ? "$heading" : "$body"}
              color={kind === "link" ? "$primaryText" : "$text"}
            >
              {isDecorated && emoji ? `${emoji} ${text}` : text}
            </Text>
          ))}
        </YStack>
      ))}
    </Card>
  );
}
