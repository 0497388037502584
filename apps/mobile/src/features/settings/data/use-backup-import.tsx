import { type AppData, assertBackupSize, BackupError, parseBackup } from "@squadsheet/domain";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useAdapters } from "../../../adapters/context";
import type { FilesAdapter } from "../../../adapters/types";
import { BackupFailureSheet } from "./backup-failure-sheet";
import { BackupPreviewSheet } from "./backup-preview-sheet";

interface BackupImport {
  /** Opens the file picker. Nothing is stored before the coach confirms in `importSheet`. */
  startImport: () => void;
  isReadingFile: boolean;
  /** The screen must render this. */
  importSheet: ReactNode;
}

async function pickBackup(files: FilesAdapter): Promise<AppData | null> {
  const file = await files.pickFile();
  if (!file) return null;
  assertBackupSize(file.byteCount);
  return parseBackup(await file.readBytes());
}

export function useBackupImport(): BackupImport {
  const { files } = useAdapters();
  const {
    data: backup,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: () => pickBackup(files), networkMode: "always", gcTime: 0 });

  function startImport(): void {
    if (!isPending) mutate();
  }

  const importSheet = error ? (
    <BackupFailureSheet
      cause={error instanceof BackupError ? error.code : "unreadable"}
      onRetry={startImport}
      onClose={reset}
    />
  ) : (
    backup && <BackupPreviewSheet data={backup} onClose={reset} />
  );

  return { startImport, isReadingFile: isPending, importSheet };
}
