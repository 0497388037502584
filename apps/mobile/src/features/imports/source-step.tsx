import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from "@squadsheet/domain";
import { Banner, Button, Card, Screen, TextField, XStack } from "@squadsheet/ui";
import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { ImportKind } from "./import-kind";
import { StepHeading } from "./step-heading";
import type { ImportSource, SourceFailure } from "./use-import-source";

const ICONS = { roster: Users, fixtures: CalendarArrowDown };
const LIMITS = {
  maxMegabyteCount: MAX_IMPORT_BYTE_COUNT / 1_000_000,
  maxRowCount: MAX_IMPORT_ROW_COUNT,
};

function FailureBanner({ failure }: { failure: SourceFailure }): ReactElement {
  const { t } = useTranslation("imports");
  const values = { ...LIMITS, ...failure };
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t(`errors.${failure.code}.title`, values)}
      message={t(`errors.${failure.code}.message`, values)}
    />
  );
}

interface SourceStepProps {
  kind: ImportKind;
  source: ImportSource;
  parseFailure: SourceFailure | undefined;
}

export function SourceStep({ kind, source, parseFailure }: SourceStepProps): ReactElement {
  const { t } = useTranslation("imports");
  const failure = source.failure ?? parseFailure;
  return (
    <Screen
      footer={
        <>
          {failure && <FailureBanner failure={failure} />}
          <Button
            label={t("source.continue")}
            isDisabled={source.editableText.trim() === ""}
            onPress={() => {
              Keyboard.dismiss();
              source.submitText();
            }}
          />
        </>
      }
    >
      <Card>
        <StepHeading
          icon={ICONS[kind]}
          title={t(`${kind}.heading`)}
          message={t(`${kind}.message`)}
        />
        <XStack flexWrap="wrap" gap={10}>
          <Button
            label={t("source.paste")}
            icon={ClipboardPaste}
            variant="tonal"
            isCompact
            isFlexible
            onPress={source.pasteText}
          />
          <Button
            label={t("source.chooseFile")}
            icon={FolderOpen}
            variant="tonal"
            isCompact
            isFlexible
            isLoading={source.isReadingFile}
            onPress={source.pickFile}
          />
        </XStack>
      </Card>
      <TextField
        label={t(`${kind}.textLabel`)}
        placeholder={t(`${kind}.placeholder`)}
        hint={t(`${kind}.hint`)}
        value={source.editableText}
        onChangeText={source.editText}
        // On a small phone, the banner and the keyboard together would cover the field.
        onFocus={source.reopenSource}
        multiline
        numberOfLines={8}
        autoCorrect={false}
      />
    </Screen>
  );
}
