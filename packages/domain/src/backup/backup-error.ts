export type BackupErrorCode =
  | "tooLarge"
  | "notBackup"
  | "truncated"
  | "newerVersion"
  | "invalidRecord"
  | "brokenReference";

/** A file that cannot be imported. `code` selects the message that the coach sees. */
export class BackupError extends Error {
  override readonly name = "BackupError";
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
