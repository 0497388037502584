import type { ImportFailure } from "@squadsheet/domain";
import { IconButton, useShowToast } from "@squadsheet/ui";
import { router } from "expo-router";
import FilePen from "lucide-react-native/icons/file-pen";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useDiscardGuard } from "../../navigation/use-discard-guard";
import type { ImportKind } from "./import-kind";
import { SourceStep } from "./source-step";
import { type ImportSource, useImportSource } from "./use-import-source";

interface ImportFlow<Choices> {
  source: ImportSource;
  choices: Choices;
  updateChoices: (change: Partial<Choices>) => void;
  /** Calls `save` at most once, then closes the screen with `message` as a toast. */
  finishImport: (save: () => void, message: string) => void;
  /** Renders the header and the discard sheet with `step`, or with the source step if there is none. */
  renderScreen: (step: ReactElement | undefined, parseFailure?: ImportFailure) => ReactElement;
}

/** The state that both imports share, from the input text to the confirmation. */
export function useImportFlow<Choices>(
  kind: ImportKind,
  defaultChoices: Choices,
): ImportFlow<Choices> {
  const { t } = useTranslation("imports");
  const showToast = useShowToast();
  const source = useImportSource();
  const isFinished = useRef(false);
  // Choices refer to rows by index, so they apply only to the text for which they were made.
  const [edits, setEdits] = useState<{ text?: string; choices: Choices }>();
  const choices = edits && edits.text === source.submittedText ? edits.choices : defaultChoices;
  const { discardSheet, disableGuard } = useDiscardGuard(source.isTyped || edits !== undefined);

  function finishImport(save: () => void, message: string): void {
    if (isFinished.current) return;
    save();
    isFinished.current = true;
    disableGuard();
    showToast({ message });
    if (router.canGoBack()) router.back();
    else router.replace("/");
  }

  function renderScreen(
    step: ReactElement | undefined,
    parseFailure?: ImportFailure,
  ): ReactElement {
    const editButton = step && (
      <IconButton icon={FilePen} label={t("source.edit")} onPress={source.reopenSource} />
    );
    return (
      <>
        <ScreenHeader title={t(`${kind}.title`)} action={editButton} />
        {step ?? <SourceStep kind={kind} source={source} parseFailure={parseFailure} />}
        {discardSheet}
      </>
    );
  }

  return {
    source,
    choices,
    updateChoices: (change) =>
      setEdits({ text: source.submittedText, choices: { ...choices, ...change } }),
    finishImport,
    renderScreen,
  };
}
