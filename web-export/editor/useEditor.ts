import { useLayoutEffect, useState } from "preact/hooks";

import type { AccessPoint, Reading, ScanDisplay } from "~/lib/database/records";
import type { PageDocument } from "~/lib/export/web-page/pageDocument";

import { downloadCopy, openedDocument } from "../pageFile";

const MAX_UNDO_COUNT = 100;

export interface EditorSelection {
  table: "accessPoints" | "readings";
  id: string;
}

export type SaveStatus = "unchanged" | "unsaved" | "saved" | "saveFailed";

export interface Editor {
  pageDocument: PageDocument;
  isEditing: boolean;
  toggleEditing: () => void;
  /** Consecutive edits with the same `groupId`, such as those of one drag, are undone together. */
  editDocument: (applyChange: (current: PageDocument) => PageDocument, groupId?: string) => void;
  canUndo: boolean;
  undoEdit: () => void;
  selection: EditorSelection | null;
  /** Null if nothing is selected, or the selected item no longer exists. */
  selectedItem: AccessPoint | Reading | null;
  selectItem: (selection: EditorSelection | null) => void;
  /** Whether the next tap on the plan adds an access point. */
  isPlacing: boolean;
  setIsPlacing: (isPlacing: boolean) => void;
  saveStatus: SaveStatus;
  saveCopy: () => Promise<void>;
}

interface History {
  current: PageDocument;
  /** Oldest first. Versions share every record that an edit did not touch. */
  previous: PageDocument[];
  groupId?: string;
}

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
  // Chrome before version 119 asks only if this is set.
  event.returnValue = true;
}

function useUnloadWarning(hasUnsavedEdits: boolean): void {
  useLayoutEffect(() => {
    if (!hasUnsavedEdits) return;
    window.addEventListener("beforeunload", requestConfirmation);
    return () => window.removeEventListener("beforeunload", requestConfirmation);
  }, [hasUnsavedEdits]);
}

/** A copy opens with `display`, though a change to it is not an edit. */
export function useEditor(display: ScanDisplay): Editor {
  const [history, setHistory] = useState<History>({ current: openedDocument, previous: [] });
  const [savedDocument, setSavedDocument] = useState<PageDocument | null>(null);
  const [failedDocument, setFailedDocument] = useState<PageDocument | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [isPlacing, setIsPlacing] = useState(false);
  const [selection, setSelection] = useState<EditorSelection | null>(null);
  const pageDocument = history.current;
  const { content } = pageDocument;
  useUnloadWarning(pageDocument !== (savedDocument ?? openedDocument));

  function getSaveStatus(): SaveStatus {
    if (pageDocument === savedDocument) return "saved";
    if (pageDocument === failedDocument) return "saveFailed";
    return pageDocument === (savedDocument ?? openedDocument) ? "unchanged" : "unsaved";
  }

  function selectItem(nextSelection: EditorSelection | null): void {
    setSelection(nextSelection);
    setIsPlacing(false);
  }

  return {
    pageDocument,
    isEditing,
    toggleEditing() {
      setIsEditing(!isEditing);
      selectItem(null);
    },
    editDocument: (applyChange, groupId) =>
      setHistory(({ current, previous, groupId: lastGroupId }) => ({
        current: applyChange(current),
        previous:
          groupId !== undefined && groupId === lastGroupId
            ? previous
            : [...previous, current].slice(-MAX_UNDO_COUNT),
        groupId,
      })),
    canUndo: history.previous.length > 0,
    undoEdit: () =>
      setHistory(({ current, previous }) => ({
        current: previous.at(-1) ?? current,
        previous: previous.slice(0, -1),
      })),
    selection,
    selectedItem:
      (selection && content[selection.table].find(({ id }) => id === selection.id)) ?? null,
    selectItem,
    isPlacing,
    setIsPlacing,
    saveStatus: getSaveStatus(),
    saveCopy: () =>
      downloadCopy({
        ...pageDocument,
        content: { ...content, scan: { ...content.scan, ...display } },
      }).then(
        () => setSavedDocument(pageDocument),
        () => setFailedDocument(pageDocument),
      ),
  };
}
