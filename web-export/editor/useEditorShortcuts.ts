import { useLayoutEffect } from "preact/hooks";

import { deleteItem } from "./documentEdits";
import type { Editor } from "./useEditor";

export function deleteSelectedItem({ selection, selectedItem, editDocument }: Editor): void {
  if (selection && selectedItem) editDocument((current) => deleteItem(current, selection));
}

/** Ctrl or ⌘ with S saves a copy and with Z undoes. Delete deletes and Escape deselects. */
export function useEditorShortcuts(editor: Editor): void {
  useLayoutEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const { key } = event;
      const hasCommandKey = event.ctrlKey || event.metaKey;
      const isTyping = (event.target as Element).matches("input, textarea");
      if (hasCommandKey && key === "s") void editor.saveCopy();
      else if (isTyping) return;
      else if (hasCommandKey && key === "z" && !event.shiftKey) editor.undoEdit();
      else if (key === "Delete" || key === "Backspace") deleteSelectedItem(editor);
      else if (key === "Escape") editor.selectItem(null);
      else return;
      event.preventDefault();
    }
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, [editor]);
}
