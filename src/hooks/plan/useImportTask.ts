import { useRef, useState } from "react";

import { isDiskFullError } from "~/lib/files/isDiskFullError";
import { PlanFileError, type PlanFileProblem } from "~/lib/floor-plan/planFile";

export type ImportProblem =
  PlanFileProblem | "damaged" | "diskFull" | "pickerFailed" | "cameraDenied" | "cameraBlocked";

export interface ImportTask {
  isRunning: boolean;
  problem: ImportProblem | null;
  setProblem: (problem: ImportProblem | null) => void;
  /** Calls `onSuccess` unless the task is cancelled first. A failure sets `problem`. */
  run: <Result>(
    operation: () => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) => Promise<void>;
  /** A native decoder cannot be stopped, so its result is dropped when it arrives. */
  cancel: () => void;
}

function toImportProblem(error: unknown): ImportProblem {
  if (error instanceof PlanFileError) return error.problem;
  return isDiskFullError(error) ? "diskFull" : "damaged";
}

export function useImportTask(): ImportTask {
  const [isRunning, setIsRunning] = useState(false);
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const latestRunIdRef = useRef(0);

  return {
    isRunning,
    problem,
    setProblem,

    async run(operation, onSuccess) {
      const runId = ++latestRunIdRef.current;
      setProblem(null);
      setIsRunning(true);
      try {
        const result = await operation();
        if (runId === latestRunIdRef.current) onSuccess(result);
      } catch (error) {
        if (runId === latestRunIdRef.current) setProblem(toImportProblem(error));
      }
      if (runId === latestRunIdRef.current) setIsRunning(false);
    },

    cancel() {
      latestRunIdRef.current++;
      setIsRunning(false);
    },
  };
}
