import { mergeEdits, type SurveyEdit } from "./surveyEdit";

const MAX_STEP_COUNT = 500;

export interface UndoStep {
  edit: SurveyEdit;
  /** Consecutive edits with the same id, such as those of one long press, are undone together. */
  groupId?: string;
}

export function appendUndoStep(history: readonly UndoStep[], step: UndoStep): UndoStep[] {
  const lastStep = history.at(-1);
  if (lastStep?.groupId !== undefined && lastStep.groupId === step.groupId) {
    return [...history.slice(0, -1), { ...step, edit: mergeEdits(lastStep.edit, step.edit) }];
  }
  return [...history, step].slice(-MAX_STEP_COUNT);
}
