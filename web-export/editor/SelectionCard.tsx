import type { VNode } from "preact";

import type { AccessPoint, Reading } from "~/lib/database/records";

import { t } from "../i18n";
import { ReadingReadout } from "../map/SelectionPopover";
import { IconButton } from "../ui/buttons";
import { saveAccessPoint } from "./documentEdits";
import { NameField } from "./NameField";
import type { Editor } from "./useEditor";
import { deleteSelectedItem } from "./useEditorShortcuts";

interface SelectionCardProps {
  editor: Editor;
  item: AccessPoint | Reading;
}

export function SelectionCard({ editor, item }: SelectionCardProps): VNode {
  const isReading = "dbm" in item;
  return (
    <div className="card padded stack selection-card">
      <div className="row">
        <div className="grow">
          {isReading ? (
            <ReadingReadout
              reading={item}
              accessPoints={editor.pageDocument.content.accessPoints}
            />
          ) : (
            <NameField
              key={item.id}
              label={t("viewer:popover.accessPoint", { number: item.number })}
              name={item.name}
              onChange={(name) =>
                editor.editDocument(
                  (current) => saveAccessPoint(current, { ...item, name }),
                  `name/${item.id}`,
                )
              }
            />
          )}
        </div>
        <IconButton
          icon="trash-can-outline"
          label={t(isReading ? "editor.deleteReading" : "editor.deleteAccessPoint")}
          onClick={() => deleteSelectedItem(editor)}
        />
        <IconButton
          icon="check"
          label={t("editor.deselect")}
          onClick={() => editor.selectItem(null)}
        />
      </div>
      <p className="caption">{t(isReading ? "editor.readingHint" : "editor.accessPointHint")}</p>
    </div>
  );
}
