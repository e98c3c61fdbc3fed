import { useEffect, useRef, useState } from "react";

import { BackupError, type BackupErrorCode, type BackupTaskOptions } from "~/lib/backup/backupTask";
import { isDiskFullError } from "~/lib/files/isDiskFullError";

export interface BackupFailure {
  code: Exclude<BackupErrorCode, "cancelled"> | "unexpected";
  scanName: string;
}

export type BackupTaskState<Result> =
  | { status: "idle" }
  | { status: "running"; progress: number }
  | { status: "failed"; failure: BackupFailure }
  | { status: "done"; result: Result };

export interface BackupTask<Result> {
  state: BackupTaskState<Result>;
  start: (run: (options: BackupTaskOptions) => Promise<Result>) => void;
  /** Cancels a running task, or forgets the outcome of a finished one. */
  dismiss: () => void;
}

function toFailedState<Result>(error: unknown): BackupTaskState<Result> {
  if (!(error instanceof BackupError)) {
    console.warn("The backup task failed.", error);
    return {
      status: "failed",
      failure: { code: isDiskFullError(error) ? "diskFull" : "unexpected", scanName: "" },
    };
  }
  const { code, scanName } = error;
  return code === "cancelled"
    ? { status: "idle" }
    : { status: "failed", failure: { code, scanName } };
}

/** A cancelled task stays "running" until it has cleaned up, so that two never overlap. */
export function useBackupTask<Result>(): BackupTask<Result> {
  const [state, setState] = useState<BackupTaskState<Result>>({ status: "idle" });
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  return {
    state,
    start(run) {
      if (activeController.current) return;
      const controller = new AbortController();
      activeController.current = controller;
      setState({ status: "running", progress: 0 });
      void run({
        signal: controller.signal,
        onProgress: (progress) => setState({ status: "running", progress }),
      })
        .then((result) => ({ status: "done", result }) as const, toFailedState<Result>)
        .then((finalState) => {
          activeController.current = null;
          setState(finalState);
        });
    },
    dismiss() {
      if (activeController.current) activeController.current.abort();
      else setState({ status: "idle" });
    },
  };
}
