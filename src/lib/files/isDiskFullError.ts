/** SQLite, Android and Foundation each report a full disk only in the message text. */
const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}
