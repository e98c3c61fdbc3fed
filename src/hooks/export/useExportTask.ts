import { useEffect, useRef, useState } from "react";

import { deleteExpiredExports } from "~/lib/export/exportFile";
import { createProgress, type Progress } from "~/lib/export/progress";
import { useServices } from "~/services/ServicesContext";
import type { SharedFile } from "~/services/shareSheet";

type CreateFile = (progress: Progress) => Promise<SharedFile>;

export type ExportState =
  | { status: "idle" }
  | { status: "running"; fraction: number }
  | { status: "sharing" }
  | { status: "failed"; error: unknown; retry: () => void };

export interface ExportTask {
  state: ExportState;
  /** Creates the file and hands it to the share sheet. */
  start: (createFile: CreateFile) => void;
  /** Stops a running export, or dismisses a failure. */
  cancel: () => void;
}

export function useExportTask(): ExportTask {
  const { fileStorage, shareSheet } = useServices();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFailure(error: unknown, retry: () => Promise<void>): void {
    console.warn("Export failed.", error);
    setState({ status: "failed", error, retry: () => void retry() });
  }

  /** A retry shares the same file again, because creating it may have consumed a credit. */
  async function shareFile(file: SharedFile): Promise<void> {
    setState({ status: "sharing" });
    try {
      await shareSheet.shareFile(file);
      setState({ status: "idle" });
    } catch (error) {
      reportFailure(error, () => shareFile(file));
    }
  }

  async function runExport(createFile: CreateFile): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: "running", fraction: 0 });
    try {
      await deleteExpiredExports(fileStorage);
      const progress = createProgress(signal, (fraction) =>
        setState({ status: "running", fraction }),
      );
      await shareFile(await createFile(progress));
    } catch (error) {
      if (!signal.aborted) reportFailure(error, () => runExport(createFile));
    }
  }

  return {
    state,
    start: (createFile) => void runExport(createFile),
    cancel() {
      controllerRef.current?.abort();
      setState({ status: "idle" });
    },
  };
}
