import {
  assertByteCount,
  decodeImportFile,
  ImportError,
  type ImportFailure,
} from "@squadsheet/domain";
import { getStringAsync } from "expo-clipboard";
import { useState } from "react";

import { useAdapters } from "../../adapters/context";
import { isQuestion } from "./parse-outcome";

/** A native text input lays out all of its text, so a longer input bypasses the text box. */
const MAX_EDITABLE_LENGTH = 20_000;

export type SourceFailure = ImportFailure | { code: "clipboardEmpty" | "fileUnreadable" };

interface SourceState {
  editableText: string;
  /** The coach has typed in the text box, so its content exists nowhere else. */
  isTyped: boolean;
  /** The text to parse. Undefined while the coach is choosing or editing it. */
  submittedText?: string;
  failure?: SourceFailure;
  isReadingFile?: boolean;
}

export interface ImportSource extends SourceState {
  editText: (text: string) => void;
  submitText: () => void;
  pasteText: () => Promise<void>;
  pickFile: () => Promise<void>;
  reopenSource: () => void;
}

export function useImportSource(): ImportSource {
  const { files } = useAdapters();
  const [state, setState] = useState<SourceState>({ editableText: "", isTyped: false });

  /** Keeps the text box, and replaces the rest of the state. */
  function applyChange(change: Partial<SourceState>): void {
    setState(({ editableText, isTyped }) => ({ editableText, isTyped, ...change }));
  }

  function loadText(text: string): void {
    const editableText = text.length > MAX_EDITABLE_LENGTH ? "" : text;
    applyChange({ submittedText: text, ...(!state.isTyped && { editableText }) });
  }

  async function pasteText(): Promise<void> {
    const text = await getStringAsync().catch(() => "");
    if (text.trim() === "") applyChange({ failure: { code: "clipboardEmpty" } });
    else loadText(text);
  }

  async function pickFile(): Promise<void> {
    applyChange({ isReadingFile: true });
    try {
      const file = await files.pickFile();
      if (!file) return applyChange({});
      assertByteCount(file.byteCount);
      loadText(decodeImportFile(await file.readBytes()));
    } catch (error) {
      const problem = error instanceof ImportError ? error.problem : undefined;
      applyChange({
        failure: problem && !isQuestion(problem) ? problem : { code: "fileUnreadable" },
      });
    }
  }

  return {
    ...state,
    editText: (text) => applyChange({ editableText: text, isTyped: text.trim() !== "" }),
    submitText: () => applyChange({ submittedText: state.editableText }),
    pasteText,
    pickFile,
    reopenSource: () => applyChange({}),
  };
}
