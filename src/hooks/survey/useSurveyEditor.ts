import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { getScanContentKey, refreshLibrary } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import type { ScanContent } from "~/lib/database/records";
import { editScanContent } from "~/lib/database/scanContent";
import { applyEdit, invertEdit, type SurveyEdit } from "~/lib/floor-plan/surveyEdit";
import { appendUndoStep, type UndoStep } from "~/lib/floor-plan/undoHistory";
import { writeSurveyEdit } from "~/lib/floor-plan/writeSurveyEdit";
import { useServices } from "~/services/ServicesContext";

/** Runs once all earlier edits are stored. Returning null changes nothing. */
export type EditFactory = (content: ScanContent) => SurveyEdit | null;

export interface SurveyEditor {
  /** Resolves to whether the edit was stored. A failure has been shown to the user by then. */
  commitEdit: (createEdit: EditFactory, undoGroupId?: string) => Promise<boolean>;
  undo: () => void;
  canUndo: boolean;
}

/** Stores edits one at a time, and shows each only once it is committed, without reloading the scan. */
export function useSurveyEditor(scanId: string): SurveyEditor {
  const { database, fileStorage } = useServices();
  const history = useRef<UndoStep[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [removedPhotoPaths] = useState(() => new Set<string>());

  const { mutate: enqueue, mutateAsync: enqueueAsync } = useMutation({
    scope: { id: `survey/${scanId}` },
    gcTime: 0,
    mutationFn: (operation: () => Promise<boolean>) => operation(),
    onSuccess: () => setCanUndo(history.current.length > 0),
  });

  // A removed photo keeps its file for as long as undo can bring it back.
  useEffect(
    () => () => {
      for (const path of removedPhotoPaths) void fileStorage.deletePath(path);
      void refreshLibrary();
    },
    [fileStorage, removedPhotoPaths],
  );

  async function storeEdit(edit: SurveyEdit): Promise<void> {
    await editScanContent(database, scanId, (transaction) => writeSurveyEdit(transaction, edit));
    for (const { uri } of edit.before.photos ?? []) removedPhotoPaths.add(uri);
    for (const { uri } of edit.after.photos ?? []) removedPhotoPaths.delete(uri);
    queryClient.setQueryData<ScanContent | null>(getScanContentKey(scanId), (content) => {
      if (!content) return content;
      const revision = content.scan.revision + 1;
      const scan = { ...content.scan, revision, updatedAt: new Date().toISOString() };
      return { ...applyEdit(content, edit), scan };
    });
  }

  function commitEdit(createEdit: EditFactory, groupId?: string): Promise<boolean> {
    return enqueueAsync(async () => {
      const content = queryClient.getQueryData<ScanContent | null>(getScanContentKey(scanId));
      const edit = content && createEdit(content);
      if (!edit) return false;
      await storeEdit(edit);
      history.current = appendUndoStep(history.current, { edit, groupId });
      return true;
    }).catch(() => false);
  }

  function undo(): void {
    enqueue(async () => {
      const lastStep = history.current.at(-1);
      if (lastStep === undefined) return false;
      await storeEdit(invertEdit(lastStep.edit));
      history.current = history.current.slice(0, -1);
      return true;
    });
  }

  return { commitEdit, undo, canUndo };
}
