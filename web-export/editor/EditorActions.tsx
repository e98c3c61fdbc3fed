import type { VNode } from "preact";

import { t } from "../i18n";
import { Button, IconButton } from "../ui/buttons";
import type { Editor } from "./useEditor";

interface EditorActionsProps {
  editor: Editor;
  onToggle: () => void;
}

/** The header's buttons. Saving stays within reach after Done for as long as edits are unsaved. */
export function EditorActions({ editor, onToggle }: EditorActionsProps): VNode {
  const { isEditing, saveStatus } = editor;
  if (isEditing) {
    return (
      <>
        <IconButton
          icon="undo"
          label={t("common:undo")}
          isDisabled={!editor.canUndo}
          onClick={editor.undoEdit}
        />
        <Button label={t("common:done")} onClick={onToggle} />
      </>
    );
  }
  if (saveStatus === "unchanged" || saveStatus === "saved")
    return (
      <Button variant="primary" icon="pencil-outline" label={t("editor.edit")} onClick={onToggle} />
    );
  return (
    <>
      <IconButton icon="pencil-outline" label={t("editor.edit")} onClick={onToggle} />
      <Button variant="primary" label={t("editor.saveCopy")} onClick={editor.saveCopy} />
    </>
  );
}
