import { yieldToEventLoop } from "~/lib/async/yieldToEventLoop";
import type { Services } from "~/services/services";

export type BackupServices = Pick<Services, "crypto" | "database" | "fileStorage">;

export type BackupErrorCode =
  | "cancelled"
  | "damaged"
  | "diskFull"
  | "foreign"
  | "newerVersion"
  | "passwordIncorrect"
  | "passwordRequired"
  | "scanTooLarge"
  | "scanUnreadable"
  | "tooLarge"
  | "unsafePath";

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    /** The scan that could not be backed up. */
    readonly scanName = "",
  ) {
    super(message);
  }
}

export interface BackupTaskOptions {
  password?: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reports progress within one stage, lets the screen update, and throws if the user cancelled. */
export type Checkpoint = (stageFraction: number) => Promise<void>;

/** Returns the checkpoint of a stage that spans `start` to `end` of the whole task. */
export function createCheckpoint(
  { signal, onProgress }: BackupTaskOptions,
  start: number,
  end: number,
): Checkpoint {
  return async (stageFraction) => {
    onProgress?.(start + (end - start) * stageFraction);
    await yieldToEventLoop();
    if (signal?.aborted)
      throw new BackupError("cancelled", "The task was aborted through its signal.");
  };
}
