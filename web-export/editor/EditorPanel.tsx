import type { VNode } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

import type { AccessPoint } from "~/lib/database/records";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";

import { CoverageStats } from "../findings/coverage";
import { t } from "../i18n";
import { AccessPointSection } from "../map/accessPoints";
import { Notice } from "../ui/blocks";
import { Button } from "../ui/buttons";
import { setTitle } from "./documentEdits";
import { NameField } from "./NameField";
import { SelectionCard } from "./SelectionCard";
import type { Editor } from "./useEditor";
import { useEditorShortcuts } from "./useEditorShortcuts";

const TONE_BY_STATUS = {
  unchanged: undefined,
  unsaved: "warning",
  saved: "success",
  saveFailed: "danger",
} as const;

interface EditorPanelProps {
  editor: Editor;
  statistics: MapStatistics | null;
  onAccessPointSelect: (accessPoint: AccessPoint) => void;
}

export function EditorPanel({ editor, statistics, onAccessPointSelect }: EditorPanelProps): VNode {
  const { pageDocument, selectedItem, isPlacing, saveStatus, editDocument } = editor;
  const scrollerRef = useRef<HTMLDivElement>(null);
  useEditorShortcuts(editor);
  useLayoutEffect(() => {
    if (editor.selection) scrollerRef.current!.scrollTo(0, 0);
  }, [editor.selection]);

  return (
    <div className="editor">
      <div ref={scrollerRef} className="stack editor-fields">
        {selectedItem ? (
          <SelectionCard editor={editor} item={selectedItem} />
        ) : (
          <>
            <Notice icon="pencil-outline" message={t("editor.hint")} />
            <Button
              icon={isPlacing ? "close" : "access-point-plus"}
              label={t(isPlacing ? "common:cancel" : "editor.addAccessPoint")}
              onClick={() => editor.setIsPlacing(!isPlacing)}
            />
          </>
        )}
        <NameField
          label={t("editor.title")}
          name={pageDocument.content.scan.name}
          onChange={(name) => editDocument((current) => setTitle(current, name), "title")}
        />
        <label className="field">
          <span className="label">{t("notes")}</span>
          <textarea
            rows={4}
            placeholder={t("editor.notesPlaceholder")}
            value={pageDocument.notes}
            onInput={({ currentTarget: { value: notes } }) =>
              editDocument((current) => ({ ...current, notes }), "notes")
            }
          />
        </label>
        <CoverageStats statistics={statistics} />
        <AccessPointSection content={pageDocument.content} onSelect={onAccessPointSelect} />
      </div>
      <div className="row editor-footer">
        <p role="status" className="caption grow" data-tone={TONE_BY_STATUS[saveStatus]}>
          {t(`editor.status.${saveStatus}`)}
        </p>
        <Button
          variant="primary"
          icon="download"
          label={t("editor.saveCopy")}
          onClick={editor.saveCopy}
        />
      </div>
    </div>
  );
}
